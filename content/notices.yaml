# Our own cautions. The app shows them apart from the official text.

documents:
  construction-1-2020:
    zh: 据报道，关于建设工程施工合同纠纷的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on construction contract disputes is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  road-traffic-2020:
    zh: 据报道，关于道路交通事故损害赔偿的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on compensation for road traffic accidents is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  environment-tort-2023: &environment
    zh: 据报道，生态环境法典自2026年8月15日起施行，本应用未收录。本解释早于该法典，引用前请核对有无修改。
    en: An Ecological and Environmental Code is reported to be in force from 15 August 2026. It is not included here, and this text is older; check for amendments before citing it.
  environment-punitive-2022: *environment
  forest-2022: *environment
  procedure-2022:
    zh: 本解释所引民事诉讼法条文序号为2024年以前的序号，与本应用收录的2023年修正文本不尽相同。
    en: This text cites the Civil Procedure Law by its numbering before 2024, which differs in part from the 2023 edition held here.
  minutes-2019:
    zh: 纪要不是司法解释，不能作为裁判依据援引；发布于民法典之前，部分内容可能已被取代。
    en: These minutes are not a judicial interpretation and may not be cited as a ground of judgment. They are older than the Code, and parts may be superseded.
  general-principles-2009: &repealed
    zh: 已废止（2021年1月1日，民法典第1260条）。此前的法律事实仍可能适用本法，见时间效力规定。
    en: Repealed (已废止) on 1 January 2021 by Article 1260 of the Code. It may still govern earlier facts; see the Temporal Effect Provisions.
    see: temporal-2020
  general-provisions-2017: *repealed
  property-law-2007: *repealed
  guarantee-law-1995: *repealed
  contract-law-1999: *repealed
  marriage-law-2001: *repealed
  adoption-law-1998: *repealed
  succession-law-1985: *repealed
  tort-law-2009: *repealed

# A notice on single articles, or on one `paragraph` of each. `repealed` goes into every copy of it.
provisions:
  - on: [labour-1-2020:32]
    paragraph: 1
    repealed: true
    zh: 第一款已废止：劳动争议解释（二）第二十一条，自2025年9月1日起。
    en: Paragraph 1 is repealed (已废止) from 1 September 2025, by Article 21 of the Labour Disputes Interpretation (II).
  - on: [lending-2020:5, lending-2020:6, lending-2020:7, lending-2020:8, lending-2020:12, procedure-2022:93]
    zh: 据报道，关于民事案件涉及刑事犯罪的法释〔2026〕19号自2026年9月22日起施行，本应用未收录。本条应结合该解释适用。
    en: 法释〔2026〕19号, on civil cases that involve crime, is reported to be in force from 22 September 2026. It is not included here; read this article with it.
