# The Code articles that an article directly interprets, where its text names none.
# Model-written from both texts: unofficial, and not reviewed by a lawyer.
betrothal-gifts-2024:2: [cc-2020:1042] # repeats the ban on exacting property through marriage, and orders return

personal-injury-2022:1: [cc-2020:1181] # a dead victim's close relatives may claim
personal-injury-2022:2: [cc-2020:1168] # joint tortfeasors' liability when the claim against one is waived
personal-injury-2022:6: [cc-2020:1179] # medical expenses
personal-injury-2022:7: [cc-2020:1179] # lost earnings
personal-injury-2022:8: [cc-2020:1179] # nursing expenses
personal-injury-2022:9: [cc-2020:1179] # transportation expenses
personal-injury-2022:10: [cc-2020:1179] # food allowances for hospitalisation
personal-injury-2022:11: [cc-2020:1179] # nutrition expenses
personal-injury-2022:12: [cc-2020:1179] # disability compensation
personal-injury-2022:13: [cc-2020:1179] # costs of auxiliary equipment
personal-injury-2022:14: [cc-2020:1179] # funeral expenses
personal-injury-2022:15: [cc-2020:1179] # death compensation
personal-injury-2022:16: [cc-2020:1179] # dependants' living expenses count within disability or death compensation
personal-injury-2022:17: [cc-2020:1179] # how that part of disability or death compensation is calculated
personal-injury-2022:18: [cc-2020:1179] # which locality's figures set disability or death compensation
personal-injury-2022:19: [cc-2020:1179] # further nursing, equipment and disability payments after the fixed period
personal-injury-2022:20: [cc-2020:1187] # periodic payments against security, and what must be paid in a lump sum

mental-harm-2020:1: [cc-2020:1183] # claims over personal rights and interests or objects of personal significance
mental-harm-2020:2: [cc-2020:1183] # mental distress from unlawfully removing a ward from guardianship
mental-harm-2020:3: [cc-2020:994, cc-2020:1183] # close relatives' mental distress claim over a deceased's name, likeness, remains and the like
mental-harm-2020:4: [cc-2020:1183] # legal persons and unincorporated organisations have no claim
mental-harm-2020:5: [cc-2020:1183] # factors that set the amount

property-services-2020:2: [cc-2020:944] # the owner pays fees as agreed, and may resist or recover unauthorised charges

# Two of the most litigated articles, whose main interpretations do not name them.
family-1-2020:33: [cc-2020:1064] # when a debt from before the marriage binds the other spouse
family-1-2020:34: [cc-2020:1064] # invented debts, and debts from crime, are not joint debts
contract-2023:64: [cc-2020:585] # how a request to adjust liquidated damages is made and proved
contract-2023:65: [cc-2020:585] # when liquidated damages are excessively higher than the loss
contract-2023:66: [cc-2020:585] # the court's duty to raise the adjustment
