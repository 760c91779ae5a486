export const en = {
  startup: {
    loading: 'Opening the library…',
    downloading: 'Saving the library for offline use… {{percent}}%',
    stalled: 'This is taking longer than it should.',
    failed: 'The library could not be opened',
    failedAdvice:
      'In a browser, the first visit needs a connection. On a phone, check that there is free space. Your notes are not affected.',
  },
};

export const zh: typeof en = {
  startup: {
    loading: '正在打开法库…',
    downloading: '正在保存法库以供离线使用… {{percent}}%',
    stalled: '等待时间过长，加载可能已中断。',
    failed: '无法打开法库',
    failedAdvice: '在浏览器中，首次访问需要联网；在手机上，请确认存储空间充足。您的笔记不受影响。',
  },
};
