export const en = {
  appName: 'Civil Code',
  tabs: { library: 'Library', search: 'Search', notes: 'Notes', settings: 'Settings' },
  common: {
    back: 'Back',
    close: 'Close',
    retry: 'Try again',
    undo: 'Undo',
    toLibrary: 'Go to the Library',
    article: 'Art. {{number}}',
    opening: 'Opening text',
    repealedName: '{{name}} (已废止 repealed)',
    readFailed: 'This could not be read',
    readFailedAdvice: 'Try again. If it keeps failing, close the app and open it again.',
  },
  types: {
    all: 'All',
    code: 'Civil Code',
    interpretation: 'Interpretations',
    regulation: 'Laws and regulations',
    minutes: 'Minutes',
    case: 'Cases',
    repealed: 'Repealed laws',
    knowledge: 'Knowledge points',
  },
  editorial: {
    headings:
      'Headings and bracketed corrections are model-written: unofficial, not reviewed by a lawyer',
    short: 'marks unofficial model text, not lawyer-reviewed',
    library:
      'Headings, English titles and knowledge points are written by a model: unofficial, and not reviewed by a lawyer.',
    knowledge:
      'Written by a model: unofficial, and not reviewed by a lawyer. Rely on the provisions that it cites.',
    alias: 'Also called',
  },
  notFound: {
    title: 'Not found',
    page: 'There is no such page',
    article: 'No such article',
    pageAdvice: 'Check the address, or start again from the Library.',
    articleAdvice: 'This library holds nothing under “{{id}}”.',
  },
};

export const zh: typeof en = {
  appName: '民法典',
  tabs: { library: '法库', search: '搜索', notes: '笔记', settings: '设置' },
  common: {
    back: '返回',
    close: '关闭',
    retry: '重试',
    undo: '撤销',
    toLibrary: '前往法库',
    article: '第{{number}}条',
    opening: '题注与引言',
    repealedName: '{{name}}（已废止）',
    readFailed: '无法读取',
    readFailedAdvice: '请重试。如仍然失败，请关闭应用后重新打开。',
  },
  types: {
    all: '全部',
    code: '民法典',
    interpretation: '司法解释',
    regulation: '法律法规',
    minutes: '会议纪要',
    case: '案例',
    repealed: '已废止法律',
    knowledge: '知识点',
  },
  editorial: {
    headings: '条文标题和方括号内的英译更正由模型撰写，非官方，未经律师审核',
    short: '表示模型撰写，非官方，未经律师审核',
    library: '条文标题、英文标题和知识点由模型撰写，非官方，未经律师审核。',
    knowledge: '由模型撰写，非官方，未经律师审核。请以所引条文为准。',
    alias: '又称',
  },
  notFound: {
    title: '未找到',
    page: '没有这个页面',
    article: '没有该条文',
    pageAdvice: '请检查地址，或从法库重新开始。',
    articleAdvice: '本法库中没有“{{id}}”。',
  },
};
