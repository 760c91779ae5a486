export const en = {
  library: {
    continue: 'Continue reading',
    code: 'Civil Code',
    interpretation: 'Judicial interpretations',
    regulation: 'Related laws and regulations',
    minutes: 'Conference minutes',
    case: 'Guiding cases',
    repealed: 'Repealed laws',
    knowledge: 'Knowledge points',
    asOf: 'The law is current to {{date}}.',
  },
  facts: {
    issuer: 'Issued by',
    titleEn: 'In English',
    holding: 'Holding',
    number: 'Number',
    notStated: 'Not stated in the source',
    edition: 'Edition',
    repealed: 'Repealed (已废止)',
    see: 'Open the {{name}}',
    amendedBy: 'Amended by',
    published: 'Published',
    effective: 'This version applies from',
    source: 'Source',
    copiedFrom: 'by way of {{repo}}',
    translation: 'English',
    translationNote: 'For reference only. The Chinese text prevails.',
  },
  sources: {
    official: 'Official texts',
    officialBody:
      'The Code, the interpretations, the related laws and the repealed laws are those of the National Database of Laws and Regulations (flk.npc.gov.cn), by way of the public repository lawtext/laws. The guiding cases and the conference minutes are the Supreme People’s Court’s (court.gov.cn), by way of Hausen24/legal-case-research (MIT licence) and lawtext/laws. Each document names its own source at its start.',
    english: 'The English translation',
    englishBody:
      'The National People’s Congress published the translation of the Code for reference only. The Chinese text prevails. Its layout has been repaired. Where it is known to omit or depart from the Chinese, our correction stands in square brackets, and a tap on it shows the published words; there may be other such places. The other texts have no translation.',
    currency: 'How current it is',
    currencyBody:
      'The law is as of {{date}}, and the library is a selection. Later texts are absent. Check for them before you rely on a provision.',
    editorial: 'What a model wrote',
    editorialBody:
      'Article headings, aliases, English titles, summaries of cases, subjects, knowledge points, editorial links, the pairing of old law with new, and corrections of the translation were written by a language model from the texts. They are unofficial and have not been reviewed by a lawyer. They carry this mark, and a copied provision never includes a heading.',
    narration: 'The narration',
    narrationBody:
      'It is synthetic, and may misread. It is made with Kokoro-82M by hexgrad (Apache License 2.0), in its voices Xiaoxiao and Heart.',
  },
};

export const zh: typeof en = {
  library: {
    continue: '继续阅读',
    code: '民法典',
    interpretation: '司法解释',
    regulation: '相关法律法规',
    minutes: '会议纪要',
    case: '指导性案例',
    repealed: '已废止法律',
    knowledge: '知识点',
    asOf: '法律文本截至{{date}}。',
  },
  facts: {
    issuer: '发布机关',
    titleEn: '英文标题',
    holding: '裁判要旨',
    number: '文号',
    notStated: '来源未载明',
    edition: '版本',
    repealed: '已废止',
    see: '查看{{name}}',
    amendedBy: '修正依据',
    published: '公布日期',
    effective: '本版本施行日期',
    source: '来源',
    copiedFrom: '经由 {{repo}}',
    translation: '英译本',
    translationNote: '仅供参考，以中文文本为准。',
  },
  sources: {
    official: '官方文本',
    officialBody:
      '民法典、司法解释、法律法规和已废止法律来自国家法律法规数据库（flk.npc.gov.cn），经由公开仓库 lawtext/laws 取得。指导性案例和会议纪要来自最高人民法院（court.gov.cn），分别经由 Hausen24/legal-case-research（MIT 许可）和 lawtext/laws 取得。每份文件开头均注明其来源。',
    english: '英译本',
    englishBody:
      '民法典英译本由全国人民代表大会公布，仅供参考，以中文文本为准。本应用修复了排版；已知漏译或与中文不一致之处，在方括号内更正，点按可查看原译文；可能还有未发现之处。其他文件没有英译本。',
    currency: '时效',
    currencyBody:
      '法律文本截至{{date}}，且仅为选录，此后的文件未收录。援引之前，请核查有无新的规定。',
    editorial: '模型撰写的内容',
    editorialBody:
      '条文标题、别称、英文标题、案例摘要、主题分类、知识点、编辑关联、新旧对照和英译更正由语言模型依据原文撰写，非官方，未经律师审核。这些内容均带有此标记；复制条文时不会带上标题。',
    narration: '朗读音频',
    narrationBody:
      '朗读音频为合成语音，可能读错。由 hexgrad 的 Kokoro-82M 模型（Apache 2.0 许可）及其 Xiaoxiao、Heart 两种声音生成。',
  },
};
