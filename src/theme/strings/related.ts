export const en = {
  related: {
    title: 'Related',
    interpretations: 'Interpretations',
    cases: 'Cases',
    knowledge: 'Knowledge points',
    referencedBy: 'Referenced by',
    cites: 'Cites',
    notes: 'Notes',
    short: {
      interpretations: 'Interp.',
      cases: 'Cases',
      knowledge: 'Points',
      referencedBy: 'Cited',
      cites: 'Cites',
      notes: 'Notes',
    },
    more: 'More',
    none: 'None in this library',
    noneAdvice:
      'This library’s selection, as of {{date}}, has none for this provision. That does not mean that none exists.',
    noNotes: 'No notes here',
    noNotesAdvice: 'Select a sentence, or use the note button under the article.',
    earlierLaw: 'Decided under earlier law',
    open: '{{group}} {{total}}, for {{article}}',
  },
};

export const zh: typeof en = {
  related: {
    title: '关联',
    interpretations: '司法解释',
    cases: '案例',
    knowledge: '知识点',
    referencedBy: '被引用',
    cites: '引用',
    notes: '笔记',
    short: {
      interpretations: '解释',
      cases: '案例',
      knowledge: '知识点',
      referencedBy: '被引用',
      cites: '引用',
      notes: '笔记',
    },
    more: '更多',
    none: '本法库未收录',
    noneAdvice: '截至{{date}}，本法库选录的文件中没有此类关联内容；这并不表示不存在。',
    noNotes: '此处还没有笔记',
    noNotesAdvice: '选中一句话，或点按条文下方的笔记按钮。',
    earlierLaw: '裁判时适用旧法',
    open: '{{group}} {{total}}（{{article}}）',
  },
};
