import type { Language } from '../../platform/common/language';
import type { LegalDocument } from './legalDocument';

export const PRIVACY_POLICY: Record<Language, LegalDocument> = {
  en: {
    title: 'Privacy policy',
    introduction:
      'Tarelka uses your data only to run the app for you. It shows no ads, contains no trackers, and your data is never sold.',
    sections: [
      {
        heading: 'What is stored',
        paragraphs: [
          'Your account: email address, display name, time zone, points and Premium status.',
          'What you enter: your profile and targets, diary, water, weight, recipes, meal plans, shopping lists, workouts, reminders, photos, videos and documents, and what you post or report. It is kept on your device and on the Tarelka server, so that your devices stay in sync.',
          'To limit sign-in attempts, the server keeps a scrambled form of your IP address for up to two hours. Its logs hold no diary or health data.',
        ],
      },
      {
        heading: 'Apple Health and Health Connect',
        paragraphs: [
          'If you connect it, Tarelka reads only the types that you allow: sleep, steps, resting heart rate and heart rate variability, active calories, breathing rate, blood oxygen, temperature, weight, body composition, VO₂ max, and exercise with its distance and heart rate. It uses them for your scores, trends and coaching, and never for advertising. If you turn it on, Tarelka also writes the meals, water, weight and workouts that you log. Those copies stay there after you disconnect or delete your account.',
          'The readings stay on your device for up to 400 days. Only these leave it: what kind of training and rest suits your day, without any score, when you ask the coach for a plan; daily step totals, while you take part in a step challenge; a weight that you accept for your profile or targets; and figures that you choose to post. Withdrawing a permission removes that type’s readings from Tarelka.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'Your diary, weight and health data are private unless you share them in a post or a message. Members of your household see family recipes, food preferences, the meal plan and the shopping list. Anyone with a recipe’s link can read that recipe until you turn the link off.',
          'Other users see your name, photo, posts, comments and results in challenges and contests, and members of a group see your messages in it. Moderators see content that has been reported. If you offer a product label to everyone, other users get its name and figures without your identity, and only moderators see its photo.',
        ],
      },
      {
        heading: 'Other services',
        paragraphs: [
          'Only with your consent, the text, photo, video or coach summary of an AI request goes to the AI provider that the server’s operator has chosen. A meal photo goes with the names and portions of the foods that you log most often. You can withdraw consent in Settings.',
          'Voice input uses your phone’s speech recognition, which may send audio to its maker. An email service delivers sign-in codes. Your phone’s app store handles payments; Tarelka receives a record of the purchase, never your card details. When you import a recipe from a link, the server requests that page.',
        ],
      },
      {
        heading: 'Export and deletion',
        paragraphs: [
          'Your data is kept until you delete your account. In Settings → Your data you can export it or delete the account at any time. You can also delete the account on the web, without the app.',
          'Deleting the account removes your records and files at once. The text of your posts, comments and messages stays under “Deleted user”, unless you choose to delete it too. Shared household data and groups pass to the remaining members. Server backups can hold your data until they are replaced.',
        ],
      },
      { heading: 'Children', paragraphs: ['Tarelka is not meant for anyone under 13.'] },
    ],
  },
  ru: {
    title: 'Политика конфиденциальности',
    introduction:
      'Tarelka использует ваши данные только для работы приложения. В нём нет рекламы и трекеров, а данные никому не продаются.',
    sections: [
      {
        heading: 'Что хранится',
        paragraphs: [
          'Аккаунт: адрес почты, имя, часовой пояс, баллы и статус Premium.',
          'То, что вы вносите: профиль и цели, дневник, вода, вес, рецепты, меню, списки покупок, тренировки, напоминания, фото, видео и документы, а также публикации и жалобы. Всё это хранится на вашем устройстве и на сервере Tarelka, чтобы данные на устройствах совпадали.',
          'Чтобы ограничивать попытки входа, сервер до двух часов хранит ваш IP-адрес в необратимо преобразованном виде. В журналах сервера нет данных дневника и здоровья.',
        ],
      },
      {
        heading: 'Apple Health и Health Connect',
        paragraphs: [
          'После подключения Tarelka читает только разрешённые вами данные: сон, шаги, пульс в покое и вариабельность пульса, активные калории, частоту дыхания, кислород в крови, температуру, вес, состав тела, МПК и тренировки с дистанцией и пульсом. Они нужны для оценок, графиков и советов тренера. Для рекламы они не используются. Если вы это включите, Tarelka также сохраняет туда записанные вами еду, воду, вес и тренировки. Эти копии остаются там после отключения или удаления аккаунта.',
          'Измерения хранятся на устройстве до 400 дней. На сервер уходят только вывод о подходящих нагрузке и отдыхе, без самих оценок, когда вы просите у тренера план; число шагов за день, пока вы участвуете в челлендже по шагам; вес, который вы подтверждаете для профиля или целей; и показатели, которые вы сами публикуете. Если отозвать разрешение, измерения этого типа удалятся из Tarelka.',
        ],
      },
      {
        heading: 'Кто это видит',
        paragraphs: [
          'Дневник, вес и данные о здоровье видите только вы, пока сами не поделитесь ими в публикации или сообщении. Членам семьи видны семейные рецепты, предпочтения в еде, меню и список покупок. Рецепт по ссылке может прочитать любой, у кого она есть, пока вы её не отключите.',
          'Другим пользователям видны ваши имя, фото, публикации, комментарии и результаты в челленджах и конкурсах, а участникам группы — ваши сообщения в ней. Модераторы видят материалы, на которые поступила жалоба. Если вы предложите этикетку всем, другие пользователи получат название и цифры без сведений о вас, а фото увидят только модераторы.',
        ],
      },
      {
        heading: 'Сторонние сервисы',
        paragraphs: [
          'Только с вашего согласия текст, фото, видео или сводка для тренера из запроса к ИИ передаются поставщику ИИ, которого выбрал оператор сервера. К фото еды добавляются названия и порции продуктов, которые вы записываете чаще всего. Согласие можно отозвать в настройках.',
          'Голосовой ввод использует распознавание речи вашего телефона, которое может передавать звук его производителю. Коды для входа доставляет почтовый сервис. Платежи проводит магазин приложений: Tarelka получает сведения о покупке, но не данные карты. При импорте рецепта по ссылке страницу запрашивает сервер.',
        ],
      },
      {
        heading: 'Экспорт и удаление',
        paragraphs: [
          'Данные хранятся, пока вы не удалите аккаунт. В разделе «Настройки» → «Ваши данные» можно в любой момент выгрузить их или удалить аккаунт. Удалить его можно и на сайте, без приложения.',
          'При удалении аккаунта ваши записи и файлы стираются сразу. Текст публикаций, комментариев и сообщений остаётся с подписью «Удалённый пользователь», если вы не решите удалить и его. Общие данные семьи и группы переходят к оставшимся участникам. В резервных копиях сервера данные могут сохраняться до замены этих копий.',
        ],
      },
      { heading: 'Дети', paragraphs: ['Tarelka не предназначена для детей младше 13 лет.'] },
    ],
  },
};
