import { Platform } from 'react-native';
import type { Language } from '../store/law/types';

/** iOS ships no Song face. Naming PingFang SC keeps Simplified forms under any locale. */
export const LAW_FONTS: Record<Language, string> =
  Platform.OS === 'ios' ? { zh: 'PingFang SC', en: 'Charter' } : { zh: 'serif', en: 'serif' };
