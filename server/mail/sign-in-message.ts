import type { Language } from '@miska/core/language';

import { CODE_LIFETIME_MINUTES } from '../auth/sign-in-codes';

interface Message {
  subject: string;
  text: string;
}

export function createSignInMessage(code: string, language: Language): Message {
  switch (language) {
    case 'en':
      return {
        subject: `${code} is your Miska sign-in code`,
        text:
          `Your Miska sign-in code is ${code}\n\n` +
          `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\n` +
          "If you didn't ask for it, you can ignore this email.\n",
      };
    case 'uk':
      return {
        subject: `${code} — ваш код для входу в Миску`,
        text:
          `Ваш код для входу в Миску: ${code}\n\n` +
          `Він одноразовий і діє ${CODE_LIFETIME_MINUTES} хвилин. Нікому його не повідомляйте.\n` +
          'Якщо ви не запитували код, просто проігноруйте цей лист.\n',
      };
  }
}
