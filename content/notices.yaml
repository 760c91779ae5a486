# Our own cautions. The app shows them apart from the official text.

documents:
  construction-1-2020:
    zh: 据报道，关于建设工程施工合同纠纷的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on construction contract disputes is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.
  road-traffic-2020:
    zh: 据报道，关于道路交通事故损害赔偿的解释（二）自2026年6月30日起施行，本应用未收录。引用前请核对。
    en: A second interpretation on compensation for road traffic accidents is reported to be in force from 30 June 2026. It is not included here; check it before citing this one.

# What the translation leaves out. `lines` is how many whole lines it lacks at the article's end.
omissions:
  cc-2020:1084:
    lines: 0
    zh: 英文译本缺少本条第三款的最后一句，请以中文为准。
    en: The translation omits the last sentence of paragraph 3. See the Chinese text, which prevails.
  cc-2020:1105:
    lines: 1
    zh: 英文译本缺少本条第五款，请以中文为准。
    en: The translation omits paragraph 5. See the Chinese text, which prevails.
