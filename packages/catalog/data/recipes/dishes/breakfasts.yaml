syrniki:
  servings: 2
  minutes: 25
  meals: [breakfast]
  tags: [russian, childFriendly]
  cover: [plate, all syrnik*4, middle sour-cream*1, bottom strawberry*2]
  ingredients: [350 g tvorog, 1 egg, 50 g flour, 1 tbsp sugar, 1 tbsp oil, 2 tbsp sour-cream, 100 g strawberries, salt]
  en: |
    Syrniki with strawberries
    Mash the tvorog with the egg, sugar and a pinch of salt until smooth. Stir in two thirds of the flour.
    With floured hands, shape patties about 6 cm wide and 2 cm thick, and dust them with the remaining flour.
    Heat the oil over medium-low heat. Fry for 4 minutes, turn, cover and cook for 4 minutes more, until golden and springy.
    Serve warm with the sour cream and sliced strawberries.
  ru: |
    Сырники с клубникой
    Разомните творог с яйцом, сахаром и щепоткой соли до однородности. Вмешайте две трети муки.
    Руками в муке сформуйте сырники шириной 6 см и толщиной 2 см и обваляйте в оставшейся муке.
    Разогрейте масло на огне чуть ниже среднего. Жарьте 4 минуты, переверните и готовьте под крышкой ещё 4 минуты до румяности.
    Подавайте тёплыми со сметаной и нарезанной клубникой.

blini:
  servings: 4
  minutes: 45
  meals: [breakfast]
  tags: [russian, childFriendly]
  cover: [plate, all crepe*3, middle sour-cream*1, bottom blueberry]
  ingredients: [500 ml milk, 3 egg, 200 g flour, 1 tbsp sugar, 2 tbsp oil, 4 tbsp sour-cream, 200 g blueberries, salt]
  en: |
    Thin blini with sour cream
    Whisk the eggs with the sugar, a pinch of salt and half the milk. Whisk in the flour until smooth, then the remaining milk and most of the oil.
    Let the batter rest for 10 minutes.
    Heat a frying pan over medium-high heat and wipe it with oil. Pour in a small ladle of batter, tilt to spread it, and cook for 1 minute, then for 30 seconds on the other side.
    Stack the blini as you go. Serve with the sour cream and blueberries.
  ru: |
    Тонкие блины со сметаной
    Взбейте яйца с сахаром, щепоткой соли и половиной молока. Вмешайте муку без комков, затем оставшееся молоко и почти всё масло.
    Дайте тесту постоять 10 минут.
    Хорошо разогрейте сковороду и смажьте маслом. Влейте неполный половник теста, распределите и жарьте 1 минуту, затем 30 секунд с другой стороны.
    Складывайте блины стопкой. Подавайте со сметаной и голубикой.

oladyi:
  servings: 3
  minutes: 30
  meals: [breakfast]
  tags: [russian, budget, childFriendly]
  cover: [plate, all pancake*6, middle sour-cream*1, bottom apple*2]
  ingredients: [250 ml kefir, 1 egg, 180 g flour, 1 apple, 1 tbsp sugar, 2 tsp baking-powder, 2 tbsp oil, 3 tbsp sour-cream, salt]
  en: |
    Kefir oladyi with apple
    Whisk the kefir with the egg, sugar and a pinch of salt. Fold in the flour, baking powder and coarsely grated apple.
    Leave the thick batter for 10 minutes and do not stir it again.
    Heat the oil over medium heat. Drop in heaped spoonfuls and fry for 2–3 minutes on each side, until puffed and golden.
    Serve with the sour cream.
  ru: |
    Оладьи на кефире с яблоком
    Взбейте кефир с яйцом, сахаром и щепоткой соли. Вмешайте муку, разрыхлитель и крупно натёртое яблоко.
    Оставьте густое тесто на 10 минут и больше не перемешивайте.
    Разогрейте масло на среднем огне. Выкладывайте тесто ложкой и жарьте по 2–3 минуты с каждой стороны, пока оладьи не поднимутся и не подрумянятся.
    Подавайте со сметаной.

tvorog-bake:
  servings: 3
  minutes: 60
  meals: [breakfast]
  tags: [russian, oven, childFriendly, batch]
  cover: [dish, all baked-curd raisin, middle strawberry*3]
  ingredients: [500 g tvorog, 2 egg, 45 g semolina, 2 tbsp sugar, 4 tbsp sour-cream, 40 g raisins, 5 g butter, 100 g strawberries]
  en: |
    Tvorog bake with raisins
    Heat the oven to 180 °C and butter a small baking dish.
    Blend the tvorog with the eggs, sugar, semolina and three quarters of the sour cream. Stir in the raisins and leave for 10 minutes.
    Spread in the dish, brush with the remaining sour cream and bake for 35 minutes, until set and golden.
    Cool for 10 minutes before slicing. Serve with the strawberries.
  ru: |
    Творожная запеканка с изюмом
    Разогрейте духовку до 180 °C и смажьте маслом небольшую форму.
    Взбейте блендером творог с яйцами, сахаром, манкой и тремя четвертями сметаны. Добавьте изюм и оставьте на 10 минут.
    Выложите в форму, смажьте оставшейся сметаной и запекайте 35 минут, пока середина не схватится.
    Остудите 10 минут и нарежьте. Подавайте с клубникой.

lazy-vareniki:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [russian, childFriendly]
  cover: [plate, all dumpling-piece, middle sour-cream*1, top blueberry]
  ingredients: [300 g tvorog, 1 egg, 80 g flour, 1 tbsp sugar, 2 tbsp sour-cream, 100 g blueberries, salt]
  en: |
    Lazy vareniki
    Bring a pot of lightly salted water to a boil. Mash the tvorog with the egg and sugar, then mix in most of the flour to make a soft dough.
    On the remaining flour, roll the dough into ropes 2 cm thick and cut them into bite-size pieces.
    Drop into the water, stir gently, and cook for 2 minutes after they float.
    Lift out with a slotted spoon and serve with the sour cream and blueberries.
  ru: |
    Ленивые вареники
    Вскипятите слегка подсоленную воду. Разомните творог с яйцом и сахаром, добавьте почти всю муку и замесите мягкое тесто.
    На оставшейся муке скатайте жгуты толщиной 2 см и нарежьте небольшими кусочками.
    Опустите в воду, осторожно перемешайте и варите 2 минуты после всплытия.
    Выньте шумовкой и подавайте со сметаной и голубикой.

tvorog-bowl:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [russian, noCook, childFriendly]
  cover: [bowl, all tvorog banana blueberry walnut]
  ingredients: [360 g tvorog, 1 banana, 120 g blueberries, 25 g walnuts, 2 tbsp sour-cream, 1 tbsp honey]
  en: |
    Tvorog with berries and walnuts
    Mash the tvorog with the sour cream and divide it between bowls.
    Slice the banana and chop the walnuts.
    Top with the fruit and nuts, and drizzle with the honey.
  ru: |
    Творог с ягодами и орехами
    Разомните творог со сметаной и разложите по мискам.
    Нарежьте банан и порубите орехи.
    Выложите сверху банан, ягоды и орехи и полейте мёдом.

banana-oatmeal:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [porridge, childFriendly]
  cover: [bowl, all oatmeal, left banana, bottom walnut, right honey*1]
  ingredients: [100 g oats, 300 ml milk, 200 ml water, 1 banana, 25 g walnuts, 2 tsp honey, salt]
  en: |
    Oatmeal with banana and walnuts
    Bring the milk and water to a simmer with a pinch of salt.
    Stir in the oats and cook over low heat for 5 minutes, stirring, until creamy.
    Top with the sliced banana, chopped walnuts and honey.
  ru: |
    Овсянка с бананом и грецкими орехами
    Доведите до кипения молоко с водой и щепоткой соли.
    Всыпьте хлопья и варите на слабом огне 5 минут, помешивая.
    Добавьте кружочки банана, рубленые орехи и мёд.

overnight-oats:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [noCook, makeAhead, childFriendly]
  cover: [cup, all oatmeal strawberry blueberry chia]
  ingredients: [100 g oats, 200 g yogurt, 200 ml milk, 150 g strawberries, 80 g blueberries, 1 tbsp chia, 1 tbsp honey]
  en: |
    Overnight oats with berries
    The evening before, stir the oats, chia, yogurt, milk and honey together.
    Divide between jars, cover and refrigerate overnight, or for up to 3 days.
    In the morning, stir and top with the berries.
  ru: |
    Ленивая овсянка с ягодами
    С вечера смешайте хлопья, чиа, йогурт, молоко и мёд.
    Разложите по банкам, закройте и уберите в холодильник на ночь. Хранить можно до 3 дней.
    Утром перемешайте и добавьте ягоды.

baked-apple-oats:
  servings: 4
  minutes: 40
  meals: [breakfast]
  tags: [oven, makeAhead, childFriendly, batch]
  cover: [dish, all baked-oats apple almond cinnamon]
  ingredients: [200 g oats, 2 apple, 40 g almonds, 2 tbsp honey, 400 ml milk, 2 egg, 1 tsp cinnamon, 1 tsp baking-powder, 5 g butter]
  en: |
    Baked oats with apple and cinnamon
    Heat the oven to 180 °C and butter a baking dish. Dice the apples.
    Whisk the eggs with the milk and honey. Stir in the oats, cinnamon, baking powder and apples.
    Pour into the dish, scatter with the chopped almonds and bake for 30 minutes, until set.
  ru: |
    Запечённая овсянка с яблоком и корицей
    Разогрейте духовку до 180 °C и смажьте форму маслом. Нарежьте яблоки кубиками.
    Взбейте яйца с молоком и мёдом. Вмешайте хлопья, корицу, разрыхлитель и яблоки.
    Вылейте в форму, посыпьте рубленым миндалём и запекайте 30 минут, пока масса не схватится.

semolina-porridge:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [russian, porridge, childFriendly]
  cover: [bowl, all semolina, center strawberry*3]
  ingredients: [600 ml milk, 60 g semolina, 150 g strawberries, 15 g butter, 1 tbsp sugar, salt]
  en: |
    Semolina porridge with strawberries
    Whisk the semolina, sugar and a pinch of salt into the cold milk: this prevents lumps.
    Bring to a simmer, stirring, and cook over low heat for 3 minutes.
    Stir in the butter and serve with the sliced strawberries.
  ru: |
    Манная каша с клубникой
    Всыпьте манку, сахар и щепотку соли в холодное молоко и размешайте: так не будет комков.
    Помешивая, доведите до кипения и варите на слабом огне 3 минуты.
    Добавьте масло и подавайте с нарезанной клубникой.

rice-porridge:
  servings: 2
  minutes: 35
  meals: [breakfast]
  tags: [russian, porridge, budget, childFriendly]
  cover: [bowl, all rice-pudding, center apricot, middle butter*1]
  ingredients: [100 g rice, 200 ml water, 400 ml milk, 50 g dried-apricots, 15 g butter, 2 tsp sugar, salt]
  en: |
    Milk rice porridge with apricots
    Rinse the rice and simmer it in the water with a pinch of salt for 8 minutes, until the water is absorbed.
    Add the milk, sugar and chopped apricots. Cook over low heat for 18 minutes, stirring often.
    Add the butter, cover and leave for 5 minutes.
  ru: |
    Молочная рисовая каша с курагой
    Промойте рис и варите в воде со щепоткой соли 8 минут, пока вода не впитается.
    Добавьте молоко, сахар и нарезанную курагу. Варите на слабом огне 18 минут, часто помешивая.
    Положите масло, накройте и оставьте на 5 минут.

pumpkin-millet:
  servings: 2
  minutes: 35
  meals: [breakfast]
  tags: [russian, porridge, budget, childFriendly, batch]
  cover: [pot, all pumpkin-porridge pumpkin raisin seeds]
  ingredients: [120 g millet, 300 g pumpkin, 40 g raisins, 25 g pumpkin-seeds, 500 ml water, 2 tsp sugar, 0.5 tsp cinnamon, salt]
  en: |
    Millet porridge with pumpkin
    Rinse the millet and scald it with boiling water to remove any bitterness. Cut the pumpkin into 1 cm cubes.
    Simmer both in the water with the sugar and a pinch of salt, covered, for 25 minutes, stirring now and then.
    Mash lightly, stir in the raisins and cinnamon, and top with the pumpkin seeds.
  ru: |
    Пшённая каша с тыквой
    Промойте пшено и обдайте кипятком, чтобы оно не горчило. Нарежьте тыкву кубиками по 1 см.
    Варите пшено и тыкву в воде с сахаром и щепоткой соли под крышкой 25 минут, изредка помешивая.
    Слегка разомните, добавьте изюм и корицу, посыпьте семечками.

apple-buckwheat:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [porridge, budget, childFriendly]
  cover: [bowl, all buckwheat raisin, center apple*4]
  ingredients: [130 g buckwheat, 1 apple, 40 g raisins, 30 g sunflower-seeds, 350 ml water, 0.5 tsp cinnamon, salt]
  en: |
    Buckwheat with apple and raisins
    Rinse the buckwheat and simmer it in the water with a pinch of salt, covered, for 10 minutes.
    Add the diced apple, raisins and cinnamon. Cover and cook for 5 minutes more.
    Toast the seeds in a dry pan for 2 minutes and scatter them on top.
  ru: |
    Гречка с яблоком и изюмом
    Промойте гречку и варите в воде со щепоткой соли под крышкой 10 минут.
    Добавьте кубики яблока, изюм и корицу. Накройте и варите ещё 5 минут.
    Подсушите семечки на сухой сковороде 2 минуты и посыпьте кашу.

berry-quinoa:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [porridge]
  cover: [bowl, all quinoa seeds, left blueberry, right banana*3]
  ingredients: [130 g quinoa, 150 g blueberries, 1 banana, 25 g pumpkin-seeds, 380 ml water, 0.5 tsp cinnamon, salt]
  en: |
    Quinoa porridge with blueberries
    Rinse the quinoa well. Simmer it in the water with the cinnamon and a pinch of salt, covered, for 15 minutes.
    Mash the banana and stir it in with half the blueberries. Heat for 1 minute.
    Top with the remaining blueberries and the seeds.
  ru: |
    Каша из киноа с голубикой
    Хорошо промойте киноа. Варите в воде с корицей и щепоткой соли под крышкой 15 минут.
    Разомните банан и вмешайте в кашу вместе с половиной ягод. Прогрейте 1 минуту.
    Посыпьте оставшейся голубикой и семечками.

pear-polenta:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [porridge, childFriendly]
  cover: [bowl, all polenta raisin, center pear*3]
  ingredients: [110 g cornmeal, 1 pear, 50 g dates, 30 g sunflower-seeds, 550 ml water, 0.5 tsp cinnamon, salt]
  en: |
    Cornmeal porridge with pear and dates
    Bring the water to a boil with a pinch of salt and the chopped dates. Pour in the cornmeal in a thin stream, whisking.
    Cook over low heat for 12 minutes, stirring often, until thick and soft.
    Top with the sliced pear, cinnamon and seeds.
  ru: |
    Кукурузная каша с грушей и финиками
    Вскипятите воду со щепоткой соли и нарезанными финиками. Всыпьте крупу тонкой струйкой, помешивая венчиком.
    Варите на слабом огне 12 минут, часто помешивая, пока каша не станет густой и мягкой.
    Добавьте ломтики груши, корицу и семечки.

potato-bean-hash:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [onePan, budget]
  cover: [pan, all fried-potato kidney-bean pepper parsley]
  ingredients: [400 g potatoes, 200 g kidney-beans, 1 bell-pepper, 0.5 onion, 1.5 tbsp olive-oil, 1 tsp paprika, 10 g parsley, salt]
  en: |
    Potato and bean hash
    Cut the potatoes into 1 cm cubes. Fry them in the oil over medium heat, covered, for 8 minutes, turning twice.
    Add the diced onion and pepper and fry uncovered for 5 minutes, until the potatoes are tender and brown.
    Stir in the beans and paprika, heat for 2 minutes, salt and sprinkle with parsley.
  ru: |
    Картофель с фасолью и перцем
    Нарежьте картофель кубиками по 1 см. Жарьте в масле на среднем огне под крышкой 8 минут, дважды перемешав.
    Добавьте нарезанные лук и перец и жарьте без крышки 5 минут до мягкости и румяной корочки.
    Вмешайте фасоль и паприку, прогрейте 2 минуты, посолите и посыпьте петрушкой.

smoothie-bowl:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [noCook, childFriendly]
  cover: [bowl, all smoothie chia, left banana*4, top blueberry, right strawberry*3]
  ingredients: [3 banana, 200 g strawberries, 150 g blueberries, 2 tbsp chia, 35 g pumpkin-seeds, 80 ml water]
  en: |
    Berry smoothie bowl
    Set aside a few berries and banana slices. Blend the remaining fruit, fresh or frozen, with the water and chia.
    Pour into bowls and leave for 5 minutes to thicken.
    Top with the reserved fruit and the pumpkin seeds.
  ru: |
    Ягодный смузи-боул
    Отложите немного ягод и кружочков банана. Остальные, свежие или замороженные, взбейте блендером с водой и чиа.
    Разлейте по мискам и оставьте на 5 минут, чтобы смузи загустел.
    Украсьте отложенными фруктами и тыквенными семечками.

breakfast-tacos:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [mexican]
  cover: [plate, all bean-taco*2, top avocado*1, bottom lime*1]
  ingredients: [4 corn-tortilla, 240 g kidney-beans, 1 avocado, 1 tomato, 2 tsp olive-oil, 0.5 tsp cumin, 1 tbsp lime-juice, salt]
  en: |
    Bean and avocado breakfast tacos
    Warm the beans in the oil with the cumin and a splash of water for 4 minutes. Mash roughly and salt.
    Dice the avocado and tomato and toss with the lime juice.
    Heat the tortillas in a dry pan for 30 seconds on each side. Fill with the beans and the avocado salsa.
  ru: |
    Тако с фасолью и авокадо
    Прогрейте фасоль в масле с зирой и парой ложек воды 4 минуты. Крупно разомните и посолите.
    Нарежьте авокадо и помидор кубиками и смешайте с соком лайма.
    Подогрейте тортильи на сухой сковороде по 30 секунд с каждой стороны. Наполните фасолью и сальсой.

cocoa-buckwheat:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [porridge, childFriendly]
  cover: [bowl, all dark-buckwheat banana strawberry]
  ingredients: [120 g buckwheat, 2 banana, 100 g strawberries, 2 tbsp cocoa, 25 g sunflower-seeds, 420 ml water, salt]
  en: |
    Chocolate and banana buckwheat
    Rinse the buckwheat and simmer it in the water with a pinch of salt, covered, for 15 minutes, until very soft.
    Add the cocoa and three quarters of the banana, and blend or mash until creamy. Loosen with hot water if needed.
    Top with the remaining banana, the strawberries and the seeds.
  ru: |
    Шоколадная гречневая каша с бананом
    Промойте гречку и варите в воде со щепоткой соли под крышкой 15 минут до полной мягкости.
    Добавьте какао и три четверти бананов, взбейте блендером или разомните. Если густо, подлейте горячей воды.
    Выложите сверху оставшийся банан, клубнику и семечки.

spinach-omelette:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [onePan]
  cover: [plate, all folded-omelette*1, bottom tomato*2]
  ingredients: [5 egg, 100 g spinach, 60 g feta, 1 tomato, 10 g butter, 2 slice bread, salt, pepper]
  en: |
    Spinach and feta omelette
    Beat the eggs with a little salt and pepper.
    Melt the butter over medium heat and wilt the spinach for 1 minute. Pour in the eggs and draw the edges to the center as they set.
    Crumble the feta on top, cover and cook over low heat for 3 minutes.
    Fold and serve with the sliced tomato and toast.
  ru: |
    Омлет со шпинатом и фетой
    Взбейте яйца с солью и перцем.
    Растопите масло на среднем огне и припустите шпинат 1 минуту. Влейте яйца и сдвигайте схватившиеся края к центру.
    Раскрошите сверху фету, накройте и готовьте на слабом огне 3 минуты.
    Сложите пополам и подавайте с помидором и тостами.

mushroom-scramble:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [onePan, budget]
  cover: [plate, left rye-bread*1, right scramble mushroom scallion]
  ingredients: [5 egg, 200 g mushrooms, 20 g butter, 15 g scallions, 3 slice rye-bread, salt, pepper]
  en: |
    Scrambled eggs with mushrooms
    Slice the mushrooms and fry them in the butter over high heat for 6 minutes, until brown.
    Turn the heat to low. Add the beaten eggs, season, and stir slowly for 2 minutes, until just set.
    Spoon onto toasted rye bread and sprinkle with the sliced scallions.
  ru: |
    Яичница-болтунья с грибами
    Нарежьте грибы и жарьте в масле на сильном огне 6 минут до румяности.
    Убавьте огонь. Влейте взбитые яйца, посолите, поперчите и медленно помешивайте 2 минуты, пока они не схватятся.
    Выложите на поджаренный ржаной хлеб и посыпьте зелёным луком.

shakshuka:
  servings: 2
  minutes: 25
  meals: [breakfast, lunch]
  tags: [middleEastern, onePan, budget]
  cover: [pan, all tomato-sauce pepper, center fried-egg*3 parsley]
  ingredients: [4 egg, 1 bell-pepper, 10 g parsley, 400 g canned-tomatoes, 1 onion, 2 clove garlic, 1.5 tbsp olive-oil, 1 tsp cumin, 1 tsp paprika, 4 slice bread, salt]
  en: |
    Shakshuka
    Dice the onion and pepper and soften them in the oil for 6 minutes. Add the chopped garlic and spices and stir for 1 minute.
    Add the tomatoes, salt, and simmer for 8 minutes, until thick.
    Make hollows in the sauce and crack in the eggs. Cover and cook for 5 minutes, until the whites are set.
    Sprinkle with parsley and serve with the bread.
  ru: |
    Шакшука
    Нарежьте лук и перец кубиками и обжарьте в масле 6 минут. Добавьте рубленый чеснок и специи и помешивайте 1 минуту.
    Добавьте томаты, посолите и тушите 8 минут до загустения.
    Сделайте в соусе углубления и разбейте в них яйца. Готовьте под крышкой 5 минут, пока белок не схватится.
    Посыпьте петрушкой и подавайте с хлебом.

avocado-egg-toast:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [sandwich]
  cover: [plate, all avocado-toast*1, center fried-egg*1, top cherry-tomato*2]
  ingredients: [4 slice bread, 1 avocado, 4 egg, 100 g cherry-tomatoes, 2 tsp lemon-juice, salt, pepper]
  en: |
    Avocado toast with soft eggs
    Lower the eggs into boiling water and cook for 7 minutes. Cool in cold water and peel.
    Toast the bread. Mash the avocado with the lemon juice and salt, and spread it on the toast.
    Top with the halved eggs and tomatoes, and season with pepper.
  ru: |
    Тосты с авокадо и яйцом
    Опустите яйца в кипящую воду и варите 7 минут. Остудите в холодной воде и очистите.
    Поджарьте хлеб. Разомните авокадо с лимонным соком и солью и намажьте на тосты.
    Выложите половинки яиц и помидоров, поперчите.

bacon-and-eggs:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [onePan]
  cover: [plate, left fried-egg*2, right bacon-rasher*3, bottom tomato*1]
  ingredients: [4 egg, 80 g bacon, 2 tomato, 2 slice bread, salt, pepper]
  en: |
    Fried eggs with bacon and tomatoes
    Lay the bacon in a cold pan and fry over medium heat for 6 minutes, turning once. Push it to the side.
    Add the halved tomatoes, cut side down, and crack in the eggs. Fry for 4 minutes, until the whites are set.
    Season and serve with toast.
  ru: |
    Яичница с беконом и помидорами
    Выложите бекон на холодную сковороду и жарьте на среднем огне 6 минут, один раз перевернув. Сдвиньте к краю.
    Положите половинки помидоров срезом вниз и разбейте яйца. Жарьте 4 минуты, пока белок не схватится.
    Посолите, поперчите и подавайте с тостами.

vegetable-frittata:
  servings: 3
  minutes: 35
  meals: [breakfast]
  tags: [italian, oven, makeAhead, batch]
  cover: [pan, all omelette broccoli pepper]
  ingredients: [200 g broccoli, 1 bell-pepper, 60 g cheese, 300 g potatoes, 7 egg, 1 tbsp olive-oil, salt, pepper]
  en: |
    Broccoli and potato frittata
    Heat the oven to 190 °C. Boil the diced potatoes for 5 minutes, add the broccoli in small florets for 2 minutes more, and drain.
    Fry the sliced pepper in the oil in an ovenproof pan for 3 minutes. Add the potatoes and broccoli.
    Beat the eggs with salt and pepper, pour them over and top with the grated cheese.
    Bake for 15 minutes, until the center is set.
  ru: |
    Фриттата с брокколи и картофелем
    Разогрейте духовку до 190 °C. Варите кубики картофеля 5 минут, добавьте мелкие соцветия брокколи ещё на 2 минуты и слейте воду.
    В жаропрочной сковороде обжарьте в масле нарезанный перец 3 минуты. Добавьте картофель и брокколи.
    Взбейте яйца с солью и перцем, залейте овощи и посыпьте тёртым сыром.
    Запекайте 15 минут, пока середина не схватится.

salmon-rye-toast:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [sandwich, noCook]
  cover: [board, all rye-toast*1, center smoked-salmon*2 dill, top cucumber*1]
  ingredients: [6 slice rye-bread, 120 g smoked-salmon, 1 cucumber, 60 g cream-cheese, 5 g dill, 1 tsp lemon-juice, pepper]
  en: |
    Rye bread with smoked salmon
    Mix the cream cheese with the chopped dill, lemon juice and pepper.
    Spread it on the bread and cover with thin slices of cucumber.
    Lay the salmon on top.
  ru: |
    Бутерброды с лососем и сливочным сыром
    Смешайте сливочный сыр с рубленым укропом, лимонным соком и перцем.
    Намажьте на хлеб и накройте тонкими ломтиками огурца.
    Сверху выложите лосось.

breakfast-burrito:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [mexican, budget]
  cover: [plate, all burrito*2]
  ingredients: [2 tortilla, 3 egg, 120 g kidney-beans, 1 tomato, 30 g cheese, 1 tsp oil, 0.5 tsp paprika, salt]
  en: |
    Egg and bean burrito
    Warm the beans in the oil with the paprika for 2 minutes.
    Add the beaten eggs and salt, and stir over low heat for 2 minutes, until just set.
    Divide between the tortillas with the diced tomato and grated cheese. Fold in the sides and roll up.
    Toast in the dry pan, seam side down first, for 1 minute on each side.
  ru: |
    Буррито с яйцом и фасолью
    Прогрейте фасоль в масле с паприкой 2 минуты.
    Влейте взбитые яйца, посолите и помешивайте на слабом огне 2 минуты.
    Разложите по тортильям, добавьте кубики помидора и тёртый сыр. Подверните края и сверните.
    Подрумяньте на сухой сковороде по 1 минуте с каждой стороны, начиная со шва.

banana-pancakes:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [childFriendly]
  cover: [plate, all pancake*3, middle banana*3, top blueberry]
  ingredients: [2 banana, 2 egg, 90 g oats, 100 g blueberries, 120 g yogurt, 1 tsp baking-powder, 2 tsp oil]
  en: |
    Banana oat pancakes
    Blend the bananas, eggs, oats and baking powder into a batter. Leave for 5 minutes.
    Oil a nonstick pan and set it over medium-low heat. Cook small pancakes for 2 minutes, until bubbles appear, then for 1 minute on the other side.
    Serve with the yogurt and blueberries.
  ru: |
    Бананово-овсяные панкейки
    Взбейте блендером бананы, яйца, хлопья и разрыхлитель. Оставьте на 5 минут.
    Смажьте маслом антипригарную сковороду. Жарьте небольшие панкейки на умеренном огне 2 минуты до пузырьков, затем 1 минуту с другой стороны.
    Подавайте с йогуртом и голубикой.

yogurt-parfait:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [childFriendly]
  cover: [cup, all yogurt, center strawberry almond, middle granola]
  ingredients: [400 g yogurt, 200 g strawberries, 30 g almonds, 1.5 tbsp honey, 60 g oats]
  en: |
    Yogurt with pan granola
    Toast the oats and chopped almonds in a dry pan over medium heat for 4 minutes, stirring.
    Stir in the honey, cook for 30 seconds and tip onto a plate to cool and crisp.
    Layer the yogurt, sliced strawberries and granola in glasses.
  ru: |
    Йогурт с гранолой со сковороды
    Обжарьте хлопья и рубленый миндаль на сухой сковороде на среднем огне 4 минуты, помешивая.
    Добавьте мёд, прогрейте 30 секунд и высыпьте на тарелку: остыв, гранола станет хрустящей.
    Выложите в стаканы слоями йогурт, клубнику и гранолу.

peanut-banana-toast:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [sandwich, childFriendly]
  cover: [plate, all peanut-toast*1, center banana*5 chia]
  ingredients: [4 slice bread, 2 banana, 3 tbsp peanut-butter, 2 tsp chia, 0.25 tsp cinnamon]
  en: |
    Peanut butter and banana toast
    Toast the bread and spread it with the peanut butter while it is warm.
    Cover with banana slices and sprinkle with the chia and cinnamon.
  ru: |
    Тосты с арахисовой пастой и бананом
    Поджарьте хлеб и, пока он тёплый, намажьте арахисовой пастой.
    Выложите кружочки банана, посыпьте чиа и корицей.

tofu-scramble:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [onePan]
  cover: [plate, all scramble spinach cherry-tomato]
  ingredients: [300 g tofu, 80 g spinach, 150 g cherry-tomatoes, 1 tbsp olive-oil, 0.5 tsp turmeric, 3 slice bread, salt, pepper]
  en: |
    Tofu scramble with spinach
    Pat the tofu dry and crumble it. Fry in the oil with the turmeric over medium-high heat for 5 minutes.
    Add the halved tomatoes and the spinach and cook for 2 minutes.
    Season well and serve on toast.
  ru: |
    Скрэмбл из тофу со шпинатом
    Обсушите и раскрошите тофу. Обжарьте в масле с куркумой на огне выше среднего 5 минут.
    Добавьте половинки помидоров и шпинат и готовьте 2 минуты.
    Хорошо посолите, поперчите и подавайте на тостах.

ham-cheese-toastie:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [sandwich, childFriendly]
  cover: [board, all toastie*2, top tomato*1]
  ingredients: [4 slice bread, 100 g ham, 60 g cheese, 1 tomato, 10 g butter, 1 tsp mustard]
  en: |
    Hot ham and cheese sandwich
    Spread the bread with the mustard and make sandwiches with the ham, sliced tomato and cheese.
    Melt the butter over medium-low heat. Fry the sandwiches for 3 minutes on each side, pressing with a spatula, until the cheese melts.
  ru: |
    Горячий сэндвич с ветчиной и сыром
    Смажьте хлеб горчицей и соберите сэндвичи с ветчиной, ломтиками помидора и сыром.
    Растопите масло на умеренном огне. Жарьте по 3 минуты с каждой стороны, прижимая лопаткой, пока сыр не расплавится.

milk-buckwheat:
  servings: 2
  minutes: 25
  meals: [breakfast]
  tags: [russian, porridge, budget, childFriendly]
  cover: [bowl, all milk, center buckwheat, middle butter*1]
  ingredients: [130 g buckwheat, 300 ml water, 400 ml milk, 10 g butter, 3 tsp sugar, salt]
  en: |
    Buckwheat with milk
    Simmer the rinsed buckwheat in the lightly salted water, covered, for 15 minutes.
    Add the milk and sugar and simmer for 4 minutes. Serve with the butter.
  ru: |
    Гречневая каша с молоком
    Варите промытую гречку в подсоленной воде под крышкой 15 минут.
    Добавьте молоко и сахар и томите 4 минуты. Подавайте со сливочным маслом.

friendship-porridge:
  servings: 3
  minutes: 35
  meals: [breakfast]
  tags: [russian, porridge, budget, childFriendly, batch]
  cover: [pot, all mixed-porridge, middle butter*1]
  ingredients: [80 g rice, 80 g millet, 600 ml milk, 300 ml water, 25 g butter, 1.5 tbsp sugar, salt]
  en: |
    Rice and millet porridge
    Rinse both grains and scald the millet with boiling water. Simmer them in the measured water for 10 minutes.
    Add the milk, sugar and a pinch of salt. Cook over low heat for 18 minutes, stirring often. Serve with the butter.
  ru: |
    Каша «Дружба»
    Промойте обе крупы, пшено обдайте кипятком. Варите их в отмеренной воде 10 минут.
    Добавьте молоко, сахар и щепотку соли. Варите на слабом огне 18 минут, часто помешивая. Подавайте с маслом.

milk-noodles:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [russian, budget, childFriendly]
  cover: [bowl, all milk, center spaghetti]
  ingredients: [100 g spaghetti, 550 ml milk, 10 g butter, 3 tsp sugar, salt]
  en: |
    Sweet milk noodles
    Break the spaghetti into short pieces, boil in lightly salted water for 5 minutes and drain.
    Bring the milk to a boil with the sugar, add the noodles and simmer for 5 minutes. Serve with the butter.
  ru: |
    Молочный суп с вермишелью
    Наломайте спагетти, варите в подсоленной воде 5 минут и слейте воду.
    Доведите молоко с сахаром до кипения, добавьте спагетти и варите 5 минут. Подавайте с маслом.

apple-cinnamon-oatmeal:
  servings: 2
  minutes: 12
  meals: [breakfast]
  tags: [porridge, budget, childFriendly]
  cover: [bowl, all oatmeal diced-apple raisin cinnamon]
  ingredients: [120 g oats, 500 ml water, 1.5 apple, 30 g raisins, 25 g sunflower-seeds, 1 tsp cinnamon, salt]
  en: |
    Apple and cinnamon oatmeal
    Grate two thirds of the apples. Simmer with the oats, water, raisins and a pinch of salt for 7 minutes.
    Top with slices of the remaining apple, the seeds and cinnamon.
  ru: |
    Овсянка с яблоком и корицей
    Натрите две трети яблок. Варите их с хлопьями, водой, изюмом и щепоткой соли 7 минут.
    Сверху выложите ломтики оставшегося яблока, посыпьте семечками и корицей.

chocolate-oatmeal:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [porridge, budget, childFriendly]
  cover: [bowl, all chocolate-oatmeal, center banana*5]
  ingredients: [100 g oats, 400 ml milk, 100 ml water, 1.5 tbsp cocoa, 1.5 banana, 2 tsp honey]
  en: |
    Chocolate oatmeal
    Whisk the cocoa into the milk and water. Add the oats and simmer for 6 minutes, stirring.
    Mash half the banana into the porridge with the honey and slice the rest on top.
  ru: |
    Шоколадная овсянка
    Размешайте какао в молоке с водой. Всыпьте хлопья и варите, помешивая, 6 минут.
    Половину бананов разомните и вмешайте в кашу с мёдом, остальное нарежьте и выложите сверху.

coconut-rice-pudding:
  servings: 3
  minutes: 30
  meals: [breakfast]
  tags: [porridge, childFriendly, batch]
  cover: [cup, all rice-pudding, middle strawberry*2]
  ingredients: [150 g rice, 250 ml coconut-milk, 450 ml water, 2 tbsp sugar, 250 g strawberries, salt]
  en: |
    Coconut rice pudding with strawberries
    Simmer the rice in the water with a pinch of salt for 12 minutes.
    Add the coconut milk and sugar and cook over low heat for 12 minutes, stirring, until creamy. Top with the sliced strawberries.
  ru: |
    Рисовая каша на кокосовом молоке с клубникой
    Варите рис в воде со щепоткой соли 12 минут.
    Добавьте кокосовое молоко и сахар и варите на слабом огне, помешивая, 12 минут. Украсьте нарезанной клубникой.

apricot-millet:
  servings: 2
  minutes: 30
  meals: [breakfast]
  tags: [porridge, budget, batch]
  cover: [bowl, all millet-porridge apricot orange seeds]
  ingredients: [130 g millet, 500 ml water, 60 g dried-apricots, 1 orange, 25 g pumpkin-seeds, salt]
  en: |
    Millet with dried apricots and orange
    Rinse the millet and scald it with boiling water. Simmer in the measured water with the chopped apricots and a pinch of salt for 22 minutes, covered.
    Top with pieces of orange and the seeds.
  ru: |
    Пшённая каша с курагой и апельсином
    Промойте пшено и обдайте кипятком. Варите под крышкой в отмеренной воде с нарезанной курагой и щепоткой соли 22 минуты.
    Сверху выложите кусочки апельсина и семечки.

baked-omelette:
  servings: 3
  minutes: 40
  meals: [breakfast]
  tags: [russian, oven, budget, childFriendly]
  cover: [dish, all omelette, bottom cucumber*2]
  ingredients: [7 egg, 350 ml milk, 20 g butter, 3 slice bread, 1 cucumber, salt]
  en: |
    Tall baked omelette
    Heat the oven to 180 °C and grease a small, deep dish with half the butter. Stir the eggs, milk and salt until smooth, without whipping.
    Bake for 30 minutes, until set. Brush with the remaining butter and serve with the bread and sliced cucumber.
  ru: |
    Омлет как в детском саду
    Разогрейте духовку до 180 °C и смажьте небольшую глубокую форму половиной масла. Размешайте яйца с молоком и солью, не взбивая.
    Запекайте 30 минут, пока омлет не схватится. Смажьте оставшимся маслом и подавайте с хлебом и огурцом.

french-toast:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [childFriendly]
  cover: [plate, all french-toast*2, middle blueberry, top blueberry]
  ingredients: [4 slice bread, 2 egg, 120 ml milk, 15 g butter, 1 tbsp honey, 120 g blueberries, 0.5 tsp cinnamon]
  en: |
    French toast with blueberries
    Beat the eggs with the milk and cinnamon and soak the bread on both sides.
    Fry in the butter over medium heat for 3 minutes on each side. Serve with the berries and honey.
  ru: |
    Сладкие гренки с голубикой
    Взбейте яйца с молоком и корицей и пропитайте хлеб с обеих сторон.
    Жарьте в масле на среднем огне по 3 минуты с каждой стороны. Подавайте с ягодами и мёдом.

egg-in-a-hole:
  servings: 2
  minutes: 10
  meals: [breakfast]
  tags: [onePan, budget, childFriendly]
  cover: [pan, all toast*1, middle fried-egg*1, bottom tomato*1]
  ingredients: [4 slice bread, 4 egg, 1 tbsp oil, 2 tomato, salt]
  en: |
    Egg in a hole
    Cut a circle out of each slice of bread. Fry the slices and circles on one side in the oil, then turn.
    Crack an egg into each hole, add salt, cover and cook over low heat for 4 minutes, until set. Serve with the tomatoes.
  ru: |
    Яичница в хлебе
    Вырежьте в каждом ломтике хлеба кружок. Обжарьте ломтики и кружки в масле с одной стороны и переверните.
    Разбейте в каждое отверстие по яйцу, посолите и готовьте под крышкой на слабом огне 4 минуты. Подавайте с помидорами.

egg-muffins:
  servings: 3
  minutes: 30
  meals: [breakfast]
  tags: [oven, makeAhead, childFriendly, batch]
  cover: [tray, all egg-muffin*7 scallion]
  ingredients: [7 egg, 100 g ham, 1 bell-pepper, 60 g cheese, 20 g scallions, 2 tsp oil, 3 slice bread, salt]
  en: |
    Ham and pepper egg muffins
    Heat the oven to 180 °C and oil nine muffin cups. Divide the diced ham and pepper, scallions and grated cheese among them.
    Pour in the eggs beaten with salt and bake for 20 minutes, until set. Serve with the bread.
  ru: |
    Яичные маффины с ветчиной и перцем
    Разогрейте духовку до 180 °C и смажьте маслом девять формочек. Разложите в них кубики ветчины и перца, зелёный лук и тёртый сыр.
    Залейте яйцами, взбитыми с солью, и запекайте 20 минут. Подавайте с хлебом.

oat-crepe:
  servings: 2
  minutes: 15
  meals: [breakfast]
  tags: [onePan, budget]
  cover: [plate, all oat-crepe*1]
  ingredients: [70 g oats, 4 egg, 70 ml milk, 50 g cheese, 1 tomato, 1 tsp oil, salt]
  en: |
    Oat crêpe with cheese and tomato
    Beat the eggs with the oats, milk and salt and leave for 5 minutes.
    Pour half into an oiled pan and cook, covered, over low heat for 3 minutes. Turn, top with half the cheese and tomato and fold.
    Serve when the cheese melts, and make the second crêpe the same way.
  ru: |
    Овсяноблин с сыром и помидором
    Взбейте яйца с хлопьями, молоком и солью и оставьте на 5 минут.
    Вылейте половину на смазанную сковороду и готовьте под крышкой на слабом огне 3 минуты. Переверните, выложите половину сыра и помидора и сложите пополам.
    Подавайте, когда сыр расплавится. Так же приготовьте второй блин.

fluffy-pancakes:
  servings: 4
  minutes: 25
  meals: [breakfast]
  tags: [childFriendly]
  cover: [plate, all pancake*1, center honey*1, middle butter*1, bottom strawberry*2]
  ingredients: [230 g flour, 300 ml milk, 2 egg, 35 g butter, 1 tbsp sugar, 3 tsp baking-powder, 2 tbsp honey, 200 g strawberries, salt]
  en: |
    Fluffy pancakes
    Mix the flour, sugar, baking powder and a pinch of salt. Stir in the eggs, milk and melted butter until just combined.
    Cook small ladlefuls in a dry nonstick pan for 2 minutes, until bubbles appear, then turn and brown the other side.
    Stack and serve with the honey and strawberries.
  ru: |
    Пышные панкейки
    Смешайте муку, сахар, разрыхлитель и щепотку соли. Быстро вмешайте яйца, молоко и растопленное масло.
    Наливайте понемногу на сухую антипригарную сковороду и жарьте 2 минуты до пузырьков, затем переверните и подрумяньте.
    Сложите стопкой и подавайте с мёдом и клубникой.

banana-oat-fritters:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [childFriendly]
  cover: [plate, all oat-fritter*5, middle strawberry*1]
  ingredients: [120 g oats, 2 banana, 160 ml water, 1.5 tsp baking-powder, 1 tbsp oil, 120 g strawberries, salt]
  en: |
    Egg-free banana oat fritters
    Grind the oats in a blender, then blend with the bananas, water, baking powder and a pinch of salt. Leave for 5 minutes.
    Fry small spoonfuls in the oil in a nonstick pan over medium-low heat for 3 minutes on each side. Serve with the strawberries.
  ru: |
    Бананово-овсяные оладьи без яиц
    Смелите хлопья в блендере и взбейте с бананами, водой, разрыхлителем и щепоткой соли. Оставьте на 5 минут.
    Жарьте небольшие оладьи в масле на антипригарной сковороде на умеренном огне по 3 минуты с каждой стороны. Подавайте с клубникой.

homemade-granola:
  servings: 6
  minutes: 35
  meals: [breakfast]
  tags: [oven, makeAhead, childFriendly]
  cover: [bowl, all yogurt, right granola almond raisin]
  ingredients: [270 g oats, 60 g almonds, 4 tbsp honey, 2 tbsp oil, 60 g raisins, 1 tsp cinnamon, 750 g yogurt]
  en: |
    Homemade granola with yogurt
    Heat the oven to 160 °C. Mix the oats, chopped almonds, cinnamon, honey and oil and spread on a lined tray.
    Bake for 25 minutes, stirring once. Add the raisins and cool until crisp.
    Store in a jar and serve over the yogurt.
  ru: |
    Домашняя гранола с йогуртом
    Разогрейте духовку до 160 °C. Смешайте хлопья, рубленый миндаль, корицу, мёд и масло и разровняйте на пергаменте.
    Запекайте 25 минут, один раз перемешав. Добавьте изюм и остудите до хруста.
    Храните в банке и подавайте с йогуртом.

lazy-khachapuri:
  servings: 3
  minutes: 20
  meals: [breakfast]
  tags: [georgian, onePan, childFriendly]
  cover: [pan, all cheese-pie*1 cuts*1 dill]
  ingredients: [200 g tvorog, 120 g cheese, 2 egg, 100 ml kefir, 80 g flour, 1 tsp baking-powder, 10 g dill, 2 tsp oil, salt]
  en: |
    Skillet khachapuri
    Mix the tvorog, grated cheese, eggs, kefir, flour, baking powder, chopped dill and salt.
    Spread in a wide oiled pan, cover and cook over low heat for 8 minutes. Turn with a plate and cook for 6 minutes. Cut into wedges.
  ru: |
    Ленивый хачапури на сковороде
    Смешайте творог, тёртый сыр, яйца, кефир, муку, разрыхлитель, рубленый укроп и соль.
    Разровняйте на широкой смазанной сковороде и жарьте под крышкой на слабом огне 8 минут. Переверните с помощью тарелки и жарьте 6 минут. Нарежьте треугольниками.

beans-on-toast:
  servings: 2
  minutes: 12
  meals: [breakfast]
  tags: [onePan, budget, childFriendly]
  cover: [plate, all toast*1, center tomato-sauce baked-bean white-bean]
  ingredients: [300 g white-beans, 2 tbsp tomato-paste, 120 ml water, 1 tsp sugar, 1 tsp paprika, 1 tbsp olive-oil, 4 slice bread, salt]
  en: |
    Beans on toast
    Warm the tomato paste and paprika in the oil. Add the beans, water, sugar and salt and simmer for 7 minutes.
    Toast the bread and spoon the beans over it.
  ru: |
    Тосты с фасолью в томате
    Прогрейте томатную пасту с паприкой в масле. Добавьте фасоль, воду, сахар и соль и тушите 7 минут.
    Подсушите хлеб и выложите на него фасоль.

buckwheat-with-egg:
  servings: 2
  minutes: 20
  meals: [breakfast]
  tags: [russian, budget]
  cover: [plate, left buckwheat scallion, right fried-egg*1, bottom cucumber*2]
  ingredients: [120 g buckwheat, 280 ml water, 4 egg, 1 tbsp oil, 1 cucumber, 15 g scallions, salt]
  en: |
    Buckwheat with fried eggs
    Simmer the buckwheat in the salted water, covered, for 15 minutes.
    Fry the eggs in the oil for 4 minutes. Set them on the buckwheat and add the sliced cucumber and scallions.
  ru: |
    Гречка с яичницей
    Варите гречку в подсоленной воде под крышкой 15 минут.
    Жарьте яйца в масле 4 минуты. Выложите на гречку, добавьте нарезанные огурец и зелёный лук.

spanish-tortilla:
  servings: 4
  minutes: 40
  meals: [breakfast]
  tags: [mediterranean, onePan, makeAhead, budget, childFriendly, batch]
  cover: [plate, all tortilla-pie*1 cuts*1 parsley]
  ingredients: [700 g potatoes, 7 egg, 1 onion, 4 tbsp olive-oil, 10 g parsley, salt]
  en: |
    Spanish potato omelette
    Slice the potatoes and onion thinly. Cook in the oil, covered, over medium-low heat for 18 minutes, turning now and then.
    Stir them into the eggs beaten with salt. Return to the pan and cook over low heat for 8 minutes.
    Turn with a plate and cook for 4 minutes, until set. Sprinkle with the parsley.
  ru: |
    Испанский омлет с картофелем
    Тонко нарежьте картофель и лук. Томите в масле под крышкой на умеренном огне 18 минут, иногда переворачивая.
    Смешайте с яйцами, взбитыми с солью. Верните на сковороду и готовьте на слабом огне 8 минут.
    Переверните с помощью тарелки и готовьте 4 минуты. Посыпьте петрушкой.

sweet-potato-chickpea-hash:
  servings: 2
  minutes: 25
  meals: [breakfast]
  tags: [onePan]
  cover: [pan, all sweet-potato chickpea spinach]
  ingredients: [400 g sweet-potatoes, 200 g chickpeas, 80 g spinach, 0.5 red-onion, 1.5 tbsp olive-oil, 1 tsp paprika, salt]
  en: |
    Sweet potato and chickpea hash
    Fry the finely diced sweet potatoes and onion in the oil, covered, for 12 minutes, stirring now and then.
    Add the chickpeas, paprika and salt and fry uncovered for 5 minutes. Stir in the spinach until it wilts.
  ru: |
    Батат с нутом и шпинатом на сковороде
    Жарьте мелкие кубики батата и лук в масле под крышкой 12 минут, иногда помешивая.
    Добавьте нут, паприку и соль и жарьте без крышки 5 минут. Вмешайте шпинат и дайте ему осесть.

lapshevnik:
  servings: 4
  minutes: 50
  meals: [breakfast]
  tags: [russian, oven, budget, childFriendly, batch]
  cover: [dish, all creamy-penne cinnamon, middle sour-cream*1]
  ingredients: [180 g pasta, 360 g tvorog, 3 egg, 80 g sour-cream, 3 tbsp sugar, 10 g butter, salt]
  en: |
    Sweet noodle and tvorog bake
    Heat the oven to 180 °C. Boil the pasta in lightly salted water for 8 minutes and drain.
    Mash the tvorog with the eggs and sugar, fold in the pasta and spread in a buttered dish.
    Brush with the sour cream and bake for 30 minutes.
  ru: |
    Лапшевник с творогом
    Разогрейте духовку до 180 °C. Варите макароны в подсоленной воде 8 минут и слейте воду.
    Разотрите творог с яйцами и сахаром, вмешайте макароны и выложите в смазанную маслом форму.
    Смажьте сметаной и запекайте 30 минут.

tvorog-flatbread-parcels:
  servings: 2
  minutes: 12
  meals: [breakfast]
  tags: [onePan, childFriendly]
  cover: [plate, all parcel*2 dill, bottom tomato*1]
  ingredients: [2 tortilla, 200 g tvorog, 40 g cheese, 10 g dill, 1 tomato, 1 tsp oil, salt]
  en: |
    Crisp tvorog and herb parcels
    Mash the tvorog with the grated cheese, chopped dill and salt. Halve the tortillas, add the filling and fold into triangles.
    Fry in an oiled pan for 3 minutes on each side. Serve with the sliced tomato.
  ru: |
    Хрустящие конвертики с творогом и зеленью
    Разомните творог с тёртым сыром, рубленым укропом и солью. Разрежьте тортильи пополам, выложите начинку и сложите треугольниками.
    Жарьте на смазанной сковороде по 3 минуты с каждой стороны. Подавайте с помидором.
