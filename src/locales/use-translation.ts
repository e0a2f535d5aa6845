import { I18n } from 'i18n-js';

import type { Language } from '@/domain/language';
import { useSettings } from '@/stores/settings';

import { en } from './en';
import { hi } from './hi';

type Message = string | { one: string; other: string };
type MessagePath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message
    ? Key
    : `${Key}.${MessagePath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = MessagePath<typeof en>;

/** `values` fills the `%{name}` placeholders; `values.count` selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, hi } satisfies Record<Language, typeof en>);

export function createTranslator(lang: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: lang });
}

export function useTranslation(): { lang: Language; t: Translate } {
  const lang = useSettings((settings) => settings.lang);
  return { lang, t: createTranslator(lang) };
}
