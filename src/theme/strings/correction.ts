export const en = {
  correction: {
    title: 'Correction of the English',
    published: 'The published translation',
    omitted: 'has no words here',
    ours: 'Our correction',
    chinese: 'The Chinese, which prevails',
    legend: 'Bracketed words are a model’s correction: unofficial, and not reviewed by a lawyer.',
  },
};

export const zh: typeof en = {
  correction: {
    title: '英译更正',
    published: '公布的译文',
    omitted: '此处没有对应文字',
    ours: '更正为',
    chinese: '中文文本（以此为准）',
    legend: '方括号内是模型撰写的更正，非官方，未经律师审核。',
  },
};
