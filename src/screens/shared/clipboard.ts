import Clipboard from '@react-native-clipboard/clipboard';

export async function writeClipboard(text: string): Promise<void> {
  Clipboard.setString(text);
}
