import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { createI18n } from '@/i18n/create-i18n';
import { createFormatter } from '@/i18n/formatter';

import { FormatterContext, useRuntime } from './contexts';

export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const { preferencesStore } = useRuntime();
  const language = useStore(preferencesStore, (preferences) => preferences.language);
  const units = useStore(preferencesStore, (preferences) => preferences.units);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, language, units),
    [i18n, language, units],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
