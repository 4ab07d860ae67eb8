import { splitWordList } from '../text/terms';

/** Compared by spelling, because stems would collide with foods ("перед" and "перец"). */
const FILLER_WORDS = new Set(
  splitWordList(`
  i im ive id ill we weve me my myself our us you your he she his her they their them it its this
  these those the some any a an of or nor is am are was were be been being s has have had having do
  did does will would could should ate eat eats eaten eating drank drunk drinking got get
  took take went go going gone make makes made grab enjoy savor sip munch nibble indulge treat
  start begin began kick kicks finish end round wash keep keeps stay chose choose opt add include
  includes consists contains features comes came bought brought found gave put threw felt feel like
  kept let hit cant couldnt dont wasnt resist personal love want need think guess say log track please thanks ok okay oh um uh er hmm yeah yes well so
  just only really very quite pretty too even still again all both each every everything something
  anything nothing things thing stuff much more most less other same own such there here what how
  about around approximately approx roughly maybe probably perhaps almost nearly exactly total
  fri win wins deal cheeky prep menu label app says wrapper according apparently supposedly basically literally honestly
  repeat copy left split gonna ended else everyone said thought idk lol tbh ish kinda prob many ton tons loads
  altogether tomorrow yesterdays days mondays tuesdays wednesdays thursdays fridays saturdays sundays
  today todays tonight tonights yesterday morning afternoon evening night noon midday midnight day
  mornings afternoons evenings nights friend friends family wife husband kids coworkers colleagues
  right affair way note pick filling now later earlier early late last first second next ago time pm oclock daily usual mid post pre
  breakfast brunch lunch lunchtime dinner dinnertime supper snack snacks snacktime meal meals
  dessert appetizer starter course main side sides top off up down out away back together through
  bit little lot lots touch hint amount amounts guideline kind type sort variety option choice
  combo combination addition size sized weighs weigh weight worth equivalent individual single
  delicious tasty yummy nice lovely good great perfect wonderful favorite favourite hearty healthy
  nutritious wholesome quick simple easy classic typical standard average generous modest decent
  flavorful savory savoury zesty tangy juicy tender fluffy crisp crunchy delightful scrumptious
  succulent cool warm cold rich extra additional basic ordinary traditional convenient handy
  flavor flavors flavour than use recipe ingredient ingredients condiments toppings fixings taste sweetness crunch boost hunger thirst craving cravings tooth style brand
  yet either though although however anyway instead ever never always often sometimes once twice
  till far lil known aka sat tore ran dug woke spent meant built share
  enough plenty real true sure best better bad super ideal special fancy guilty pleasure comfort
  indulgent decadent luscious gooey fruity nutty meaty chocolatey salty sugary smoky
  flaky silky velvety moist zingy aromatic fragrant colorful vibrant bright chilly cozy busy lazy
  long hungry thirsty happy full alone ahead between burst twist texture freshness richness
  creaminess goodness hydration refreshment nutrition source fuel bonus finale medley assortment
  selection duo trio stack pile feast serve serves help helps give gives provides complement
  complements complete completes satisfy quench accompany pairs adds brings rounds
  я мы мне меня мой моя мое мои мою моей моим себе себя свой свою своей он она они его ее их это
  этот эта эту этого то тот все всего всю весь был была было были есть ел ела ели ем съесть съем
  пил пила пили пью выпить выпью буду взял взяла добавь запиши запишите пожалуйста спасибо
  сам сама ничего гарнира другом какая какие каком такие таких таким такого кому далее пора будни
  папа папой кот коту собака собаке кино машей саша сашей коля колей лена леной галя галей дала
  ну вот так там тут же ли бы уже только просто очень совсем тоже вроде типа короче где как
  наверное кажется примерно около приблизительно почти ровно может чуть немного немножко много
  что комбо виде меню этикетке написано бизнес повтори повторить повтор скопируй самое такой такая такое позавчера завтра назад дней итоге итого
  вчерашний вчерашняя вчерашнее вчерашнюю вчерашнего вчерашней вчерашние позавчерашний двоих пополам
  хотелось поэтому брать пить брал брала стал стала клал клала доел доела муж жена дети друг вместе
  сегодня вчера утром утра утро днем дня день вечером вечера вечер ночью ночь сейчас сначала позже
  завтрак завтрака завтраком завтраке обед обеда обедом обеде ужин ужина ужином ужине полдник
  перекус перекуса ланч десерт первое второе третье гарнир закуску сверху вприкуску или либо весом вес
  объемом размера жирности жирностью каждый каждая каждое час часа часов раз раза время еда еды
  дома друзьями подругой коллегами семьей женой мужем детьми собой по горкой горки вкусно`),
);

/** Endings of English participles and adverbs, and of Russian past-tense verbs. */
const PROSE_ENDING = /[a-z]{3}(ed|ing|ly)$|[а-я]{2}[аеиыя]л(а|и|ся|ась|ись)?$/;

/** True for a word of the prose around foods, which says nothing about them. */
export function isFillerWord(word: string): boolean {
  return FILLER_WORDS.has(word);
}

export function hasProseEnding(word: string): boolean {
  return PROSE_ENDING.test(word);
}
