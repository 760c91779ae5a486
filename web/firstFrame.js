/* global addEventListener, document */
// Inlined in the page's head, so that the first frame has the user's theme and language.
{
  const page = document.documentElement;
  let chosen = {};
  try {
    chosen = JSON.parse(localStorage.getItem('appearance')) ?? {};
  } catch {
    // Storage is refused, so the device's own choices stand.
  }
  const { theme = 'system', interfaceLanguage = 'system' } = chosen;
  const language = interfaceLanguage === 'system' ? navigator.language : interfaceLanguage;
  page.lang = /^(zh|yue)\b/i.test(language) ? 'zh-Hans' : 'en';
  page.dataset.theme = theme;
  page.style.colorScheme = theme === 'system' ? 'light dark' : theme;

  addEventListener(
    'error',
    ({ target }) => target.tagName === 'SCRIPT' && page.toggleAttribute('data-broken', true),
    true,
  );
}
