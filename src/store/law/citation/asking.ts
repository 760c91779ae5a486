// "What does article 577 say?" asks for the article, and not for texts about saying.

const ZH_BEFORE =
  '请问|请|帮我|我想|查询|查找|查看|[查看](?=一下|第|民法典)|解释一下|一下|什么是|如何理解|怎么理解|解读|翻译';
const ZH_AFTER =
  '的|是|了|有|具体|主要|什么|啥|哪些|怎么|怎样|如何|说|讲|规定|内容|意思|含义|全文|原文|条文|解读|释义|理解|' +
  '[英中][文语]版?|中国|翻译|译文|相关|司法解释|案例|区别|不同|现在|对应|民法典|哪一?条|呢|吗';
const EN_BEFORE =
  "please|what(?:'s| is| are| does| do)|show|tell|me|about|explain|translate|find|open|go to|compare|(?:the )?differences? between|" +
  '(?:the )?(?:full |english |chinese )?(?:text|meaning|translation|wording) of';
const EN_AFTER =
  'say|provide|mean|meaning|about|explained|please|full|(?:in |into )?(?:english|chinese)(?: version)?|' +
  // Without its last word, "Japanese translation" would name another country's law.
  '(?<=(?:[\\d)]|code|law|english|chinese|full),? \\(?)(?:text|translation)';

const OPENING = new RegExp(`^(?:(?:${ZH_BEFORE})[ ,]*|(?:${EN_BEFORE}) )+`);
// Chinese has no spaces, so only straight after a number is it sure that these are no name's end.
const ENDING = new RegExp(
  `(?:(?<=[条款项号\\d])(?:[ ,]*(?:${ZH_AFTER}))+|(?:,? \\(?(?:${EN_AFTER})\\)?){1,4})$`,
);

/** A folded query without the words around it that only ask to be shown something. */
export function withoutAsking(query: string): string {
  return query.replace(OPENING, '').replace(ENDING, '');
}
