export const en = {
  daily: {
    title: 'Article of the day',
    favourite: 'A favourite',
    invitation: 'Tap to open today’s article.',
    legend: '✦ marks a model’s words',
    caution: 'Has a caution: open it before citing.',
    source: 'Chosen from',
    wholeCode: 'The whole Code',
    favourites: 'My favourites',
    favouritesAdvice: 'Until you have one, the whole Code is used.',
    reminder: 'Daily reminder',
    time: 'Reminder time',
    denied: 'Notifications are not allowed for this app, so the reminder is off.',
    deniedInBrowser:
      'Notifications are blocked. Allow them in the browser’s settings for this site, or use a calendar.',
    openSettings: 'Open settings',
    calendar: 'Add the reminder to a calendar',
    calendarTitle: 'Civil Code: article of the day',
    onlyWhileOpen:
      'A browser can notify only while this app is open. A calendar reminds you at any time.',
  },
};

export const zh: typeof en = {
  daily: {
    title: '每日一条',
    favourite: '我的收藏',
    invitation: '轻点查看今天的条文。',
    legend: '✦ 处由模型撰写',
    caution: '附有提示，引用前请查看。',
    source: '选取范围',
    wholeCode: '整部民法典',
    favourites: '我的收藏',
    favouritesAdvice: '还没有收藏时，从整部民法典中选取。',
    reminder: '每日提醒',
    time: '提醒时间',
    denied: '本应用未获准发送通知，提醒已关闭。',
    deniedInBrowser: '通知已被浏览器禁止。请在地址栏旁的网站设置中允许通知，或改用日历。',
    openSettings: '前往设置',
    calendar: '将提醒添加到日历',
    calendarTitle: '民法典：每日一条',
    onlyWhileOpen: '浏览器只能在本应用打开时发送通知。添加到日历后，关闭应用也能收到提醒。',
  },
};
