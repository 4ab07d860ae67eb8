import type { Language } from '../../platform/common/language';
import type { LegalDocument } from './legalDocument';

export const TERMS_OF_USE: Record<Language, LegalDocument> = {
  en: {
    title: 'Terms of use',
    introduction:
      'These terms apply between you and the operator of this Tarelka service. You must be at least 13 years old to use it.',
    sections: [
      {
        heading: 'Not medical advice',
        paragraphs: [
          'Calories, nutrition values, targets and scores are estimates, and AI results can be wrong. Tarelka is not a medical device and does not diagnose or treat anything. Talk to a doctor before changing your diet or exercise if you are under 18, pregnant, or have a medical condition or an eating disorder.',
          'The avoid list helps with planning but can’t guarantee that a food is free of an allergen. Always check the label.',
        ],
      },
      {
        heading: 'Your account and content',
        paragraphs: [
          'Anyone who can read your email can sign in as you, so keep your mailbox secure.',
          'What you create stays yours. You allow the operator to store it and to show it to the people you share it with, who may save a copy of a shared recipe. Publish only what you have the right to publish; an imported recipe belongs to its author.',
        ],
      },
      {
        heading: 'Community rules',
        paragraphs: [
          'Objectionable content and abusive behavior are not tolerated. That includes harassment, hate, sexual or violent content, spam, other people’s private information, anything illegal, unsafe diet advice, and encouraging starvation, purging or self-harm.',
          'You can report content or a user, and block anyone. Content that three people report is hidden until it is reviewed. Moderators review reports, and may remove content and suspend its author.',
        ],
      },
      {
        heading: 'Premium and points',
        paragraphs: [
          'A Premium subscription is billed by your phone’s app store at the price shown before you buy. It renews automatically until you cancel it in the store, and refunds follow the store’s rules. Deleting your account or the app does not cancel it.',
          'When Premium ends, nothing that you saved is deleted. Points, prizes and gifts can’t be exchanged for money, and end with the account. Apple and Google do not sponsor Tarelka’s contests.',
        ],
      },
      {
        heading: 'Availability and changes',
        paragraphs: [
          'The service is provided as it is, and may be interrupted or changed. Nothing here limits your rights under the consumer law of your country. You can export your data and delete your account at any time. The current terms are always on this page.',
        ],
      },
    ],
  },
  ru: {
    title: 'Условия использования',
    introduction:
      'Эти условия действуют между вами и оператором сервиса Tarelka. Пользоваться им можно с 13 лет.',
    sections: [
      {
        heading: 'Это не медицинская рекомендация',
        paragraphs: [
          'Калории, пищевая ценность, цели и оценки приблизительны, а ИИ может ошибаться. Tarelka не является медицинским изделием, не ставит диагнозов и не лечит. Посоветуйтесь с врачом, прежде чем менять питание или нагрузку, если вам нет 18 лет, вы беременны, у вас есть заболевание или расстройство пищевого поведения.',
          'Список исключений помогает составлять меню, но не гарантирует, что в продукте нет аллергена. Всегда проверяйте состав.',
        ],
      },
      {
        heading: 'Аккаунт и материалы',
        paragraphs: [
          'Войти в аккаунт может любой, у кого есть доступ к вашей почте, поэтому берегите её.',
          'Всё, что вы создаёте, остаётся вашим. Вы разрешаете оператору хранить это и показывать тем, с кем вы делитесь; они могут сохранить себе копию рецепта. Публикуйте только то, на что у вас есть права: импортированный рецепт принадлежит его автору.',
        ],
      },
      {
        heading: 'Правила сообщества',
        paragraphs: [
          'Оскорбительные материалы и агрессивное поведение недопустимы. Запрещены травля, разжигание ненависти, материалы сексуального характера и сцены насилия, спам, чужие личные данные, всё незаконное, опасные советы о питании, а также призывы к голоданию, вызыванию рвоты и самоповреждению.',
          'Вы можете пожаловаться на материал или пользователя и заблокировать любого. Материал, на который пожаловались трое, скрывается до проверки. Модераторы рассматривают жалобы и могут удалить материал и ограничить его автора.',
        ],
      },
      {
        heading: 'Premium и баллы',
        paragraphs: [
          'Подписка Premium оплачивается через магазин приложений по цене, указанной перед покупкой. Она продлевается автоматически, пока вы не отмените её в магазине; возвраты проходят по правилам магазина. Удаление аккаунта или приложения не отменяет подписку.',
          'Когда Premium заканчивается, сохранённое не удаляется. Баллы, призы и подарки не обмениваются на деньги и пропадают вместе с аккаунтом. Apple и Google не спонсируют конкурсы Tarelka.',
        ],
      },
      {
        heading: 'Доступность и изменения',
        paragraphs: [
          'Сервис предоставляется как есть, в его работе возможны перерывы и изменения. Эти условия не ограничивают ваших прав потребителя по законам вашей страны. Вы можете в любой момент выгрузить данные и удалить аккаунт. Действующие условия всегда находятся на этой странице.',
        ],
      },
    ],
  },
};
