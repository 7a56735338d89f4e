import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../common/signIn';
import type { Mail } from './mailer';

export const MAIL_LANGUAGES = ['zh', 'en'] as const;
export type MailLanguage = (typeof MAIL_LANGUAGES)[number];

export function composeSignInMail(to: string, code: string, language: MailLanguage): Mail {
  if (language === 'zh') {
    return {
      to,
      subject: `【住行记】登录验证码 ${code}`,
      text: [
        `你的住行记登录验证码是：${code}`,
        `验证码 ${SIGN_IN_CODE_LIFETIME_MINUTES} 分钟内有效，仅可使用一次，请勿告诉他人。`,
        '如非本人操作，请忽略此邮件。',
      ].join('\n\n'),
    };
  }
  return {
    to,
    subject: `${code} is your Zhuxing sign-in code`,
    text: [
      `Your Zhuxing sign-in code is ${code}.`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
      'If you did not ask for it, ignore this email.',
    ].join('\n\n'),
  };
}
