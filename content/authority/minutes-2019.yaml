# English headings and the Code articles applied, for each provision of 全国法院民商事审判工作会议纪要.
# Model-written from the texts: unofficial, and not reviewed by a lawyer.
1: { en: "General Provisions and General Principles of Civil Law: relationship and application", none: superseded }
2: { en: "General Provisions of Civil Law and Contract Law: relationship and application", none: superseded }
3: { en: "General Provisions of Civil Law and Company Law: relationship and application", code: [11, 65, 85] }
4: { en: "Temporal effect of the General Provisions of Civil Law", none: commencement }
5: { en: "Valuation adjustment agreements with the target company", none: other-law }
6: { en: "Whether shareholders’ capital contributions should be accelerated", none: superseded }
7: { en: "Whether voting rights may be restricted", none: other-law }
8: { en: "Changes in the equity of a limited liability company", code: [65] }
9: { en: "Validity of equity transfer contracts that infringe pre-emptive rights", none: other-law }
10: { en: "Commingling of personality", code: [83] }
11: { en: "Excessive domination and control", code: [83] }
12: { en: "Manifest undercapitalisation", code: [83] }
13: { en: "Position of the parties in the action", code: [83] }
14: { en: "Finding a neglect of the duty to liquidate", code: [70] }
15: { en: "Defence of lack of causation", code: [70] }
16: { en: "Limitation period", code: [70, 188] }
17: { en: "Breach of Company Law article 16 is representation beyond authority", code: [504, 61] }
18: { en: "Finding good faith", code: [504, 61] }
19: { en: "Exceptions where no resolution of a company organ is needed", none: superseded }
20: { en: "Civil liability for security given beyond authority", code: [504, 388, 682] }
21: { en: "Remedies", code: [62] }
22: { en: "Security given by a listed company for another", code: [504] }
23: { en: "Rules on security apply to joining an obligation", code: [552, 504] }
24: { en: "When a shareholder became one does not affect the action", none: other-law }
25: { en: "Correct application of the prior demand procedure", none: other-law }
26: { en: "Counterclaims in a shareholder derivative action", none: other-law }
27: { en: "Mediation in a shareholder derivative action", none: other-law }
28: { en: "Conditions for registering the actual contributor as shareholder", none: other-law }
29: { en: "No action lies to convene a shareholders’ meeting", none: other-law }
30: { en: "Identifying mandatory provisions", code: [153] }
31: { en: "Validity of contracts that violate administrative rules", code: [153] }
32: { en: "Consequences of a contract being unformed, void or revoked", code: [157, 500, 793] }
33: { en: "Return of property and compensation at appraised value", none: superseded }
34: { en: "Return of the price", code: [157] }
35: { en: "Damages", code: [157] }
36: { en: "Court’s clarification where a contract is void", code: [157] }
37: { en: "Effect of a contract that has not been approved", code: [502] }
38: { en: "Duty to seek approval and related breach clauses take effect independently", code: [502] }
39: { en: "Court’s clarification of the duty to seek approval", code: [502] }
40: { en: "After a judgment ordering a party to seek approval", code: [502] }
41: { en: "Legal effect of affixing a seal", code: [61, 162, 490, 504] }
42: { en: "Exercise of the right of revocation", code: [147, 148, 150, 151, 152] }
43: { en: "Offset", none: superseded }
44: { en: "Agreements to pay in kind made after the debt falls due", none: procedure }
45: { en: "Agreements to pay in kind made before the debt falls due", code: [401, 428] }
46: { en: "Conditions for rescission by notice", code: [565] }
47: { en: "Agreed conditions for rescission", code: [562] }
48: { en: "Action for rescission by the breaching party", code: [580] }
49: { en: "Legal consequences of rescission", code: [566, 567] }
50: { en: "Test and burden of proof for excessive liquidated damages", code: [585, 584] }
51: { en: "Identifying disguised interest", code: [680] }
52: { en: "Relending at high interest", code: [153] }
53: { en: "Professional lenders", code: [153] }
54: { en: "Independent security", code: [682, 388] }
55: { en: "Scope of a security provider’s liability", code: [691, 389, 682] }
56: { en: "Contribution among providers of mixed security", code: [392] }
57: { en: "Security interests where a new loan repays an old one", code: [393] }
58: { en: "Scope of the secured claim", none: superseded }
59: { en: "Consequences of expiry of limitation for the principal claim", code: [419] }
60: { en: "Effect of an unregistered contract to mortgage immovable property", code: [402, 215] }
61: { en: "Separate mortgages of buildings and land", code: [397, 414, 417] }
62: { en: "A mortgage passes with the principal claim", code: [407, 547] }
63: { en: "Creation of a pledge of revolving stock, and the supervisor’s liability", code: [429] }
64: { en: "Effect of a floating charge", code: [396, 414] }
65: { en: "Competing mortgage and pledge over movable property", code: [415] }
66: { en: "Recognising a security relationship", code: [388] }
67: { en: "Effect of security interests created by agreement", code: [388, 116] }
68: { en: "Confirmed warehouse financing transactions", code: [388] }
69: { en: "Confirmed warehouse financing with no genuine trade", code: [146] }
70: { en: "Joint trial of confirmed warehouse financing disputes", none: procedure }
71: { en: "Security by transfer of title", code: [388, 401, 428] }
72: { en: "Duty of suitability", code: [500] }
73: { en: "Rules on the applicable law", none: other-law }
74: { en: "Who is liable", code: [167, 500] }
75: { en: "Allocation of the burden of proof", none: procedure }
76: { en: "Duty to inform and explain", code: [500] }
77: { en: "Amount of compensation", code: [500] }
78: { en: "Grounds of exemption", code: [500] }
79: { en: "Transfer of cases under concurrent jurisdiction", none: procedure }
80: { en: "Methods of hearing cases", none: procedure }
81: { en: "Registration of cases", none: procedure }
82: { en: "Screening cases and deciding the procedure", none: procedure }
83: { en: "Choosing representatives", none: procedure }
84: { en: "Determining the dates of exposure and correction", none: other-law }
85: { en: "Determining materiality", none: other-law }
86: { en: "Validity of off-exchange margin financing contracts", code: [153] }
87: { en: "Liability where the contract is void", code: [157] }
88: { en: "Identifying business trust disputes", none: other-law }
89: { en: "Transfer and repurchase of assets or rights to their proceeds", code: [388] }
90: { en: "Liability of subordinated beneficiaries", none: other-law }
91: { en: "Nature of credit enhancement documents", code: [681, 685] }
92: { en: "Guaranteed return and guaranteed redemption clauses are void", code: [153, 157] }
93: { en: "Validity of conduit business", none: other-law }
94: { en: "The trustee’s burden of proof", none: other-law }
95: { en: "Preservation of trust property in litigation", none: other-law }
96: { en: "Preservation of a trust company’s own property in litigation", none: procedure }
97: { en: "Effect of the contract where premiums are not paid as agreed", code: [158] }
98: { en: "Effect of an arbitration agreement on the insurer", none: other-law }
99: { en: "Limitation period for direct claims", code: [188] }
100: { en: "Consequences of conspiring to forge a discount application", none: other-law }
101: { en: "Validity of private discounting of bills", code: [153, 157] }
102: { en: "Rediscount agreements", none: other-law }
103: { en: "Rights on bills in list and sealed-package transactions", code: [146] }
104: { en: "Principles for handling bill list and sealed-package transactions", none: other-law }
105: { en: "Civil and criminal overlap in bill list and sealed-package transactions", none: procedure }
106: { en: "Remedies for a malicious application for public notice", code: [1165] }
107: { en: "Continuing to promote prompt acceptance of bankruptcy cases", none: other-law }
108: { en: "Refusal and withdrawal of bankruptcy applications", none: other-law }
109: { en: "Preservation measures over the debtor’s property after acceptance", none: other-law }
110: { en: "Actions concerning the debtor after acceptance", none: other-law }
111: { en: "Conditions for the debtor to manage its own affairs", none: other-law }
112: { en: "Resuming the exercise of security interests during reorganisation", none: other-law }
113: { en: "Administrator’s pay and jurisdiction while a reorganisation plan is supervised", none: other-law }
114: { en: "Moving from reorganisation to bankruptcy liquidation", none: other-law }
115: { en: "Carrying out-of-court restructuring agreements into reorganisation", none: other-law }
116: { en: "Appointment and liability of auditors, valuers and other intermediaries", none: other-law }
117: { en: "Relationship between liquidation on dissolution and bankruptcy liquidation", none: other-law }
118: { en: "Trial and liability where liquidation is impossible", none: other-law }
119: { en: "Hearing a non-party’s enforcement objection action", none: procedure }
120: { en: "Whether a creditor may bring a third-party revocation action", code: [538, 539, 807] }
121: { en: "Retrial applications by omitted necessary joint litigants", none: procedure }
122: { en: "A non-party has no choice of procedure once one has begun", none: procedure }
123: { en: "Objection actions resting on another judgment: enforcement of non-monetary claims", none: procedure }
124: { en: "Objection actions resting on another judgment: enforcement of monetary claims", none: procedure }
125: { en: "Where the non-party is a consumer homebuyer", none: superseded }
126: { en: "Consumer homebuyers’ rights in relation to mortgages", code: [394] }
127: { en: "Where the non-party is an ordinary buyer, not a consumer homebuyer", none: procedure }
128: { en: "Separate trials", none: procedure }
129: { en: "Procedure where mass-victim economic crimes overlap civil and commercial cases", none: procedure }
130: { en: "Conditions for staying a civil case that overlaps a criminal case", none: procedure }
