# One-off repairs of the English translation, which was extracted from a PDF.
# Each `from` must occur exactly once, and its `to` must hold exactly the same words.

# Applied to the source file, before it is parsed.
markdown:
  # A title was left before its heading, which may have swallowed the next marker instead.
  - from: "Declaration of A Missing Person and Declaration of Death\n\n##### **Section 3**"
    to: '##### **Section 3** Declaration of A Missing Person and Declaration of Death'
  - from: "Creation, Alteration, Alienation, and Extinguishment of Real Rights\n\n#### **Chapter II** Section 1\n\n"
    to: "#### **Chapter II** Creation, Alteration, Alienation, and Extinguishment of Real Rights\n\n##### **Section 1** "
  - from: "State Ownership, Collective Ownership and Private Ownership\n\n#### **Chapter V** Article 246"
    to: "#### **Chapter V** State Ownership, Collective Ownership and Private Ownership\n\n- **Article 246**"
  - from: "Technology Transfer Contracts and Technology Licensing Contracts\n\n##### **Section 3**"
    to: '##### **Section 3** Technology Transfer Contracts and Technology Licensing Contracts'
  - from: "Rights to Life, Rights to Corporeal Integrity, and Rights to Health\n\n#### **Chapter II** Article 1002"
    to: "#### **Chapter II** Rights to Life, Rights to Corporeal Integrity, and Rights to Health\n\n- **Article 1002**"
  - from: "Liability for Environmental Pollution and Ecological Damage\n\n#### **Chapter VII** Article 1229"
    to: "#### **Chapter VII** Liability for Environmental Pollution and Ecological Damage\n\n- **Article 1229**"
  # A title runs over two lines.
  - from: "Acquisition of\n\nOwnership"
    to: 'Acquisition of Ownership'
  - from: "Supply and Consumption\n\nof Electricity"
    to: 'Supply and Consumption of Electricity'
  # A citation in 439 and in 497 is marked up as a heading.
  - from: '##### **Section 2** of Chapter 17'
    to: 'Section 2 of Chapter 17'
  - from: '##### **Section 3** of Chapter VI'
    to: 'Section 3 of Chapter VI'

# Applied to an article's text once its lines are joined, where "\n" ends a paragraph or item.
articles:
  # Words out of order. The Chinese shows where they belong.
  58:
    - from: 'the establishment of a legal person shall be subject to the approval of a relevant authority, such provisions shall be followed. that'
      to: 'that the establishment of a legal person shall be subject to the approval of a relevant authority, such provisions shall be followed.'
  254:
    - from: 'facilities, telecommunication facilities, as well as oil and gas pipelines that are provided by law to be owned by the State are owned by the State. railways, electric power roads, such as'
      to: 'such as railways, roads, electric power facilities, telecommunication facilities, as well as oil and gas pipelines that are provided by law to be owned by the State are owned by the State.'
  285:
    - from: 'the government in accordance with law and actively cooperate in the performance of the relevant work. implemented by'
      to: 'implemented by the government in accordance with law and actively cooperate in the performance of the relevant work.'
  781:
    - from: 'in forms of repair, reworking, remuneration reduction, or liability'
      to: 'liability in forms of repair, reworking, remuneration reduction, or'
  878:
    - from: 'investigation, and analysis and technological technological forecast, special'
      to: 'technological forecast, special technological investigation, and analysis and'

  # One Chinese paragraph was split in two.
  397: [{ from: "concomitantly.\nWhere a right", to: 'concomitantly. Where a right' }]
  917: [{ from: "compensation.\nWhere", to: 'compensation. Where' }]

  # Two paragraphs or items were run together.
  690: [{ from: 'claims. In addition', to: "claims.\nIn addition" }]
  1063: [{ from: 'contract; (4）articles', to: "contract;\n(4) articles" }]
  1111: [{ from: 'parents. Upon', to: "parents.\nUpon" }]
  1113: [{ from: 'Book. A void', to: "Book.\nA void" }]
  1114: [{ from: 'obtained. Where', to: "obtained.\nWhere" }]

  # Stray or full-width punctuation.
  250: [{ from: 'State．', to: 'State.' }]
  273: [{ from: 'building，and', to: 'building, and' }]
  462: [{ from: 'occurs..', to: 'occurs.' }]
  504: [{ from: 'vires,.', to: 'vires.' }]
  647: [{ from: 'mutandis..', to: 'mutandis.' }]
  687: [{ from: 'petition`;', to: 'petition;' }]
  695: [{ from: 'contract，the', to: 'contract, the' }]
