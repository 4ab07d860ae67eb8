roasted-chickpeas:
  servings: 2
  minutes: 35
  meals: [snack]
  tags: [oven, budget]
  cover: [bowl, all roasted-chickpea paprika]
  ingredients: [240 g chickpeas, 2 tsp olive-oil, 1 tsp paprika, 0.5 tsp cumin, salt]
  en: |
    Crunchy paprika chickpeas
    Heat the oven to 200 °C. Rinse the chickpeas and dry them very well on a towel.
    Toss with the oil and salt and roast for 25–30 minutes, shaking the tray twice, until crisp.
    Toss with the spices while hot.
  ru: |
    Хрустящий нут с паприкой
    Разогрейте духовку до 200 °C. Промойте нут и тщательно обсушите полотенцем.
    Смешайте с маслом и солью и запекайте 25–30 минут до хруста, дважды встряхнув противень.
    Горячий нут перемешайте со специями.

date-cocoa-bites:
  servings: 5
  minutes: 15
  meals: [snack]
  tags: [noCook, makeAhead, childFriendly]
  cover: [plate, all truffle*7]
  ingredients: [180 g dates, 80 g sunflower-seeds, 2 tbsp cocoa, salt]
  en: |
    Date and cocoa bites
    Cover the dates with hot water for 5 minutes, then drain well.
    Grind the seeds in a food processor. Add the dates, half the cocoa and a pinch of salt, and process to a sticky paste.
    Roll into walnut-size balls and coat in the remaining cocoa. They keep for a week in the refrigerator.
  ru: |
    Конфеты из фиников и какао
    Залейте финики горячей водой на 5 минут, затем хорошо обсушите.
    Измельчите семечки в комбайне. Добавьте финики, половину какао и щепотку соли и пробейте до липкой массы.
    Скатайте шарики с грецкий орех и обваляйте в оставшемся какао. В холодильнике они хранятся неделю.

fruit-salad:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, childFriendly]
  cover: [bowl, all orange apple banana blueberry]
  ingredients: [1 orange, 1 apple, 1 banana, 100 g blueberries, 1 tbsp lime-juice]
  en: |
    Fruit salad with lime
    Peel the orange and cut it up over a bowl to catch the juice. Dice the apple and slice the banana.
    Toss with the blueberries and lime juice and leave for 5 minutes.
  ru: |
    Фруктовый салат с лаймом
    Очистите апельсин и нарежьте над миской, чтобы сохранить сок. Яблоко нарежьте кубиками, банан — кружочками.
    Перемешайте с голубикой и соком лайма и оставьте на 5 минут.

guacamole:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [mexican, noCook]
  cover: [bowl, all guacamole diced-tomato parsley, top lime*1]
  ingredients: [1 avocado, 2 carrot, 1 tbsp lime-juice, 1 tomato, 1 cucumber, 5 g cilantro, salt]
  en: |
    Guacamole with vegetable sticks
    Mash the avocado with the lime juice and salt. Stir in the finely diced tomato and chopped cilantro.
    Cut the carrots and cucumber into sticks for dipping.
  ru: |
    Гуакамоле с овощными палочками
    Разомните авокадо с соком лайма и солью. Вмешайте мелко нарезанные помидор и кинзу.
    Нарежьте морковь и огурец брусочками и макайте в гуакамоле.

white-bean-dip:
  servings: 3
  minutes: 10
  meals: [snack]
  tags: [noCook, makeAhead, budget]
  cover: [plate, left cream-sauce dill, right pepper-stick*4]
  ingredients: [240 g white-beans, 2 bell-pepper, 1 tbsp lemon-juice, 1 clove garlic, 1.5 tbsp olive-oil, 5 g dill, salt]
  en: |
    White bean dip with peppers
    Blend the beans with the garlic, lemon juice, oil and salt, adding water by the spoonful until smooth.
    Stir in the chopped dill and serve with strips of pepper.
  ru: |
    Паштет из белой фасоли с перцем
    Взбейте блендером фасоль с чесноком, лимонным соком, маслом и солью, по ложке подливая воду до гладкости.
    Вмешайте рубленый укроп и подавайте с полосками перца.

stovetop-popcorn:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [budget]
  cover: [pot, all popcorn]
  ingredients: [60 g popcorn-kernels, 1 tbsp oil, 0.5 tsp paprika, salt]
  en: |
    Stovetop popcorn
    Heat the oil with a few kernels in a large covered pot over medium heat. When they pop, add the rest.
    Cook with the lid slightly ajar for 3 minutes, shaking the pot, until the popping slows down.
    Toss with the paprika and salt.
  ru: |
    Домашний попкорн
    Нагрейте масло с несколькими зёрнами в большой кастрюле под крышкой на среднем огне. Когда они раскроются, всыпьте остальные.
    Готовьте под чуть сдвинутой крышкой 3 минуты, встряхивая, пока хлопки не станут редкими.
    Перемешайте с паприкой и солью.

baked-apples:
  servings: 2
  minutes: 40
  meals: [snack]
  tags: [russian, oven, budget, childFriendly]
  cover: [dish, all baked-apple*4]
  ingredients: [2 apple, 30 g raisins, 20 g pumpkin-seeds, 2 tsp sugar, 0.5 tsp cinnamon]
  en: |
    Baked apples with raisins
    Heat the oven to 180 °C. Core the apples without cutting through the base and prick the skins.
    Fill with the raisins, chopped seeds, sugar and cinnamon.
    Stand them in a dish with a little water and bake for 30 minutes, until soft.
  ru: |
    Печёные яблоки с изюмом
    Разогрейте духовку до 180 °C. Вырежьте у яблок сердцевину, оставив дно, и наколите кожицу.
    Наполните изюмом, рублеными семечками, сахаром и корицей.
    Поставьте в форму, подлейте немного воды и запекайте 30 минут до мягкости.

seed-trail-mix:
  servings: 4
  minutes: 10
  meals: [snack]
  tags: [makeAhead, budget]
  cover: [bowl, all granola apricot raisin seeds sunflower-seeds]
  ingredients: [50 g pumpkin-seeds, 60 g dried-apricots, 40 g raisins, 40 g sunflower-seeds, salt]
  en: |
    Seed and dried fruit mix
    Toast the seeds with a pinch of salt in a dry pan over medium heat for 4 minutes, stirring. Cool on a plate.
    Mix with the raisins and chopped apricots. Keep in a closed jar for up to two weeks.
  ru: |
    Смесь семечек и сухофруктов
    Подсушите семечки со щепоткой соли на сухой сковороде 4 минуты, помешивая. Остудите на тарелке.
    Смешайте с изюмом и нарезанной курагой. Храните в закрытой банке до двух недель.

avocado-rice-cakes:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook]
  cover: [board, all avocado-cake*3]
  ingredients: [1 avocado, 100 g cherry-tomatoes, 1 tsp lemon-juice, 4 rice-cake, salt, pepper]
  en: |
    Rice cakes with avocado
    Mash the avocado with the lemon juice, salt and pepper.
    Spread on the rice cakes just before eating and top with the sliced tomatoes.
  ru: |
    Рисовые хлебцы с авокадо
    Разомните авокадо с лимонным соком, солью и перцем.
    Намажьте на хлебцы перед самой едой и выложите ломтики помидоров.

hummus-with-carrots:
  servings: 4
  minutes: 10
  meals: [snack]
  tags: [middleEastern, noCook, makeAhead, childFriendly]
  cover: [plate, left hummus oil*1 paprika, right carrot-stick*4]
  ingredients: [240 g chickpeas, 4 carrot, 2 tbsp lemon-juice, 2 tbsp tahini, 1 clove garlic, 1 tbsp olive-oil, 60 ml water, 0.5 tsp cumin, salt]
  en: |
    Hummus with carrot sticks
    Blend the tahini, lemon juice, garlic and cold water until pale.
    Add the chickpeas, cumin and salt and blend for 3 minutes, until very smooth.
    Drizzle with the oil and serve with carrot sticks.
  ru: |
    Хумус с морковными палочками
    Взбейте блендером тахини, лимонный сок, чеснок и холодную воду, пока масса не посветлеет.
    Добавьте нут, зиру и соль и взбивайте 3 минуты до гладкости.
    Полейте маслом и подавайте с брусочками моркови.

apple-peanut-butter:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, budget, childFriendly]
  cover: [plate, all apple*6, middle peanut-butter*1]
  ingredients: [2 apple, 2 tbsp peanut-butter, 15 g raisins, 0.25 tsp cinnamon]
  en: |
    Apple rings with peanut butter
    Core the apples and slice them into rings 1 cm thick.
    Spread with the peanut butter and sprinkle with the raisins and cinnamon.
  ru: |
    Яблочные кольца с арахисовой пастой
    Удалите у яблок сердцевину и нарежьте их кольцами толщиной 1 см.
    Намажьте арахисовой пастой, посыпьте изюмом и корицей.

kefir-smoothie:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, childFriendly]
  cover: [cup, all pink-smoothie, middle strawberry*1]
  ingredients: [400 ml kefir, 150 g strawberries, 1 banana, 2 tsp honey]
  en: |
    Strawberry kefir smoothie
    Hull the strawberries and slice the banana.
    Blend with the cold kefir and honey for 1 minute and serve at once.
  ru: |
    Клубничный смузи на кефире
    Очистите клубнику и нарежьте банан.
    Взбивайте блендером с холодным кефиром и мёдом 1 минуту и сразу подавайте.

tzatziki:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [mediterranean, budget]
  cover: [bowl, all yogurt diced-cucumber dill, right pita*2]
  ingredients: [200 g yogurt, 1 cucumber, 1 pita, 5 g dill, 1 clove garlic, 2 tsp olive-oil, salt]
  en: |
    Tzatziki with warm pita
    Grate the cucumber, salt it and squeeze out the liquid.
    Mix with the yogurt, crushed garlic, chopped dill and oil.
    Warm the pita in a dry pan for 1 minute on each side and cut it into wedges.
  ru: |
    Дзадзики с тёплой питой
    Натрите огурец, посолите и отожмите.
    Смешайте с йогуртом, давленым чесноком, рубленым укропом и маслом.
    Подогрейте питу на сухой сковороде по 1 минуте с каждой стороны и нарежьте треугольниками.

herbed-tvorog-toast:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [russian, sandwich, noCook, budget]
  cover: [plate, all rye-toast*2, top cucumber*2]
  ingredients: [150 g tvorog, 2 slice rye-bread, 1 cucumber, 1 tbsp sour-cream, 10 g dill, salt, pepper]
  en: |
    Rye bread with herbed tvorog
    Mash the tvorog with the sour cream, chopped dill, salt and pepper.
    Spread thickly on the bread and top with cucumber slices.
  ru: |
    Ржаной хлеб с творогом и зеленью
    Разомните творог со сметаной, рубленым укропом, солью и перцем.
    Щедро намажьте на хлеб и выложите ломтики огурца.

deviled-eggs:
  servings: 2
  minutes: 20
  meals: [snack]
  tags: [budget]
  cover: [board, all deviled-egg*7 scallion]
  ingredients: [4 egg, 1 tbsp mayonnaise, 1 tsp mustard, 10 g scallions, 0.25 tsp paprika, salt]
  en: |
    Deviled eggs
    Boil the eggs for 10 minutes, cool in cold water, peel and halve.
    Mash the yolks with the mayonnaise, mustard and salt, and spoon back into the whites.
    Sprinkle with the paprika and sliced scallions.
  ru: |
    Фаршированные яйца
    Варите яйца 10 минут, остудите в холодной воде, очистите и разрежьте пополам.
    Разомните желтки с майонезом, горчицей и солью и наполните белки.
    Посыпьте паприкой и зелёным луком.

tomato-bruschetta:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [italian, sandwich]
  cover: [board, all bruschetta*4]
  ingredients: [3 slice bread, 2 tomato, 5 g basil, 1 clove garlic, 1 tbsp olive-oil, salt]
  en: |
    Tomato bruschetta
    Dice the tomatoes and mix them with the torn basil, oil and salt.
    Toast the bread until crisp and rub it with the cut garlic.
    Halve the slices and spoon the tomatoes on top.
  ru: |
    Брускетта с помидорами
    Нарежьте помидоры кубиками и смешайте с листьями базилика, маслом и солью.
    Поджарьте хлеб до хруста и натрите разрезанным чесноком.
    Разрежьте ломтики пополам и выложите на них помидоры.

carrot-apple-salad:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [russian, salad, noCook, childFriendly]
  cover: [bowl, all grated-carrot, center walnut]
  ingredients: [2 carrot, 1 apple, 20 g walnuts, 2 tbsp sour-cream, 1 tsp honey]
  en: |
    Carrot and apple salad
    Peel the carrots and grate them with the apple.
    Dress with the sour cream and honey and sprinkle with the chopped walnuts.
  ru: |
    Салат из моркови и яблока
    Очистите морковь и натрите вместе с яблоком.
    Заправьте сметаной с мёдом и посыпьте рублеными орехами.

banana-oat-cookies:
  servings: 4
  minutes: 25
  meals: [snack]
  tags: [oven, makeAhead, childFriendly]
  cover: [tray, all cookie*7]
  ingredients: [2 banana, 120 g oats, 30 g chocolate, 0.5 tsp cinnamon]
  en: |
    Banana oat cookies
    Heat the oven to 180 °C and line a tray with baking paper.
    Mash the bananas and mix with the oats, cinnamon and chopped chocolate.
    Drop spoonfuls onto the tray, flatten them and bake for 15 minutes, until golden at the edges.
  ru: |
    Овсяное печенье с бананом
    Разогрейте духовку до 180 °C и застелите противень пергаментом.
    Разомните бананы и смешайте с хлопьями, корицей и рубленым шоколадом.
    Выложите ложкой на противень, приплюсните и выпекайте 15 минут до румяных краёв.

tuna-cucumber-bites:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook]
  cover: [plate, all cucumber-bite*7]
  ingredients: [140 g tuna, 2 cucumber, 5 g dill, 50 g cream-cheese, 1 tsp lemon-juice, pepper]
  en: |
    Tuna and cucumber bites
    Mash the tuna with the cream cheese, lemon juice, chopped dill and pepper.
    Cut the cucumbers into thick slices and heap the tuna on top.
  ru: |
    Огурцы с паштетом из тунца
    Разомните тунец с сливочным сыром, лимонным соком, рубленым укропом и перцем.
    Нарежьте огурцы толстыми кружками и выложите на них паштет.

caprese:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [italian, salad, noCook]
  cover: [plate, all tomato*6, center mozzarella*5, middle basil*3]
  ingredients: [2 tomato, 100 g mozzarella, 5 g basil, 2 tsp olive-oil, salt, pepper]
  en: |
    Caprese salad
    Slice the tomatoes and mozzarella and overlap them on a plate.
    Tuck in the basil leaves, season and drizzle with the oil.
  ru: |
    Капрезе
    Нарежьте помидоры и моцареллу кружками и выложите внахлёст.
    Добавьте листья базилика, посолите, поперчите и полейте маслом.

sharlotka:
  servings: 8
  minutes: 55
  meals: [snack]
  tags: [russian, oven, makeAhead, budget, childFriendly]
  cover: [plate, all pie*1, center apple*6 cinnamon]
  ingredients: [4 apple, 4 egg, 140 g sugar, 160 g flour, 1 tsp baking-powder, 10 g butter, 1 tsp cinnamon]
  en: |
    Apple sharlotka
    Heat the oven to 180 °C. Butter a round pan and fill it with the sliced apples tossed with the cinnamon.
    Whip the eggs and sugar for 6 minutes, until thick and pale. Fold in the flour and baking powder.
    Pour over the apples and bake for 35–40 minutes, until a skewer comes out clean.
  ru: |
    Шарлотка с яблоками
    Разогрейте духовку до 180 °C. Смажьте круглую форму маслом и выложите ломтики яблок с корицей.
    Взбивайте яйца с сахаром 6 минут до густой светлой пены. Аккуратно вмешайте муку с разрыхлителем.
    Залейте яблоки тестом и выпекайте 35–40 минут до сухой шпажки.

banana-muffins:
  servings: 10
  minutes: 35
  meals: [snack]
  tags: [oven, makeAhead, budget, childFriendly]
  cover: [board, all muffin*5, middle banana*1]
  ingredients: [3 banana, 210 g flour, 2 egg, 60 g sugar, 5 tbsp oil, 2 tsp baking-powder, 1 tsp cinnamon]
  en: |
    Banana muffins
    Heat the oven to 180 °C. Mash the bananas and beat with the eggs, sugar and oil.
    Stir in the flour, baking powder and cinnamon until just combined. Divide among ten paper cases in a muffin pan and bake for 22 minutes.
  ru: |
    Банановые маффины
    Разогрейте духовку до 180 °C. Разомните бананы и взбейте с яйцами, сахаром и маслом.
    Быстро вмешайте муку, разрыхлитель и корицу. Разложите по десяти формочкам и выпекайте 22 минуты.

peanut-oat-bars:
  servings: 10
  minutes: 60
  meals: [snack]
  tags: [makeAhead, budget, childFriendly]
  cover: [tray, all oat-bar*3]
  ingredients: [200 g oats, 9 tbsp peanut-butter, 5 tbsp honey, 70 g raisins, salt]
  en: |
    Peanut and oat bars
    Toast the oats in a dry pan for 5 minutes and tip into a bowl. Warm the peanut butter and honey in the pan until runny.
    Mix with the oats, raisins and a pinch of salt and press very firmly into a small lined dish.
    Freeze for 45 minutes and cut into ten bars. Keep them in the refrigerator.
  ru: |
    Овсяные батончики с арахисовой пастой
    Подсушивайте хлопья на сухой сковороде 5 минут и пересыпьте в миску. Прогрейте на сковороде арахисовую пасту с мёдом до текучести.
    Смешайте с хлопьями, изюмом и щепоткой соли и очень плотно утрамбуйте в небольшой форме с пергаментом.
    Уберите в морозилку на 45 минут и нарежьте на десять батончиков. Храните в холодильнике.

strawberry-kissel:
  servings: 3
  minutes: 15
  meals: [snack]
  tags: [russian, makeAhead, childFriendly]
  cover: [cup, all kissel]
  ingredients: [350 g strawberries, 750 ml water, 4 tbsp sugar, 5 tbsp starch]
  en: |
    Strawberry kissel
    Stir the starch into a cup of the cold water. Simmer the crushed berries with the sugar in the remaining water for 5 minutes.
    Pour in the starch, stirring, and simmer for 2 minutes, until thick. Serve warm or chilled.
  ru: |
    Клубничный кисель
    Разведите крахмал в стакане холодной воды. В остальной воде варите размятые ягоды с сахаром 5 минут.
    Помешивая, влейте крахмал и варите 2 минуты до загустения. Подавайте тёплым или холодным.

tvorog-berry-cream:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, childFriendly]
  cover: [cup, all berry-cream, middle blueberry]
  ingredients: [220 g tvorog, 60 g yogurt, 120 g blueberries, 2 tsp honey]
  en: |
    Whipped tvorog with blueberries
    Blend the tvorog, yogurt, honey and half the berries until completely smooth.
    Spoon into bowls and top with the remaining berries.
  ru: |
    Творожный крем с голубикой
    Взбейте блендером творог, йогурт, мёд и половину ягод до полной гладкости.
    Разложите по креманкам и украсьте оставшимися ягодами.

hot-cocoa:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [budget, childFriendly]
  cover: [cup, all cocoa, middle cream-swirl*1]
  ingredients: [500 ml milk, 2 tbsp cocoa, 4 tsp sugar]
  en: |
    Hot cocoa
    Stir the cocoa and sugar with a splash of the milk to a smooth paste.
    Heat the remaining milk, whisk in the paste and simmer for 2 minutes.
  ru: |
    Какао на молоке
    Разотрите какао с сахаром и небольшим количеством молока до гладкости.
    Нагрейте остальное молоко, вмешайте какао венчиком и варите 2 минуты.

cheese-apple-skewers:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, budget, childFriendly]
  cover: [board, all cheese-skewer*3]
  ingredients: [70 g cheese, 1 apple, 1 tsp lemon-juice]
  en: |
    Cheese and apple skewers
    Cut the cheese and apple into cubes and toss the apple with the lemon juice.
    Thread them in turn on short skewers. For small children, serve thin slices without the skewers.
  ru: |
    Канапе из сыра и яблока
    Нарежьте сыр и яблоко кубиками, яблоко сбрызните лимонным соком.
    Нанижите по очереди на короткие шпажки. Маленьким детям подавайте тонкие ломтики без шпажек.

garlic-rye-croutons:
  servings: 3
  minutes: 20
  meals: [snack]
  tags: [russian, oven, makeAhead, budget]
  cover: [plate, all rye-stick*5]
  ingredients: [5 slice rye-bread, 1.5 tbsp oil, 2 clove garlic, 5 g dill, salt]
  en: |
    Garlic rye croutons
    Heat the oven to 180 °C. Cut the bread into sticks and toss with the oil and salt.
    Bake for 12–15 minutes, until crisp. Toss while hot with the crushed garlic and chopped dill.
  ru: |
    Ржаные сухарики с чесноком
    Разогрейте духовку до 180 °C. Нарежьте хлеб брусочками и перемешайте с маслом и солью.
    Запекайте 12–15 минут до хруста. Горячими перемешайте с давленым чесноком и рубленым укропом.

chips-and-salsa:
  servings: 3
  minutes: 20
  meals: [snack]
  tags: [mexican, oven, budget]
  cover: [plate, all chip, middle tomato-sauce diced-tomato parsley]
  ingredients: [6 corn-tortilla, 1 tbsp oil, 2 tomato, 0.5 red-onion, 10 g cilantro, 1 tbsp lime-juice, salt]
  en: |
    Baked tortilla chips with salsa
    Heat the oven to 190 °C. Brush the tortillas with the oil, cut into triangles, add salt and bake for 10–12 minutes.
    Dice the tomatoes and onion finely and mix with the chopped cilantro, lime juice and salt.
  ru: |
    Кукурузные чипсы с сальсой
    Разогрейте духовку до 190 °C. Смажьте тортильи маслом, нарежьте треугольниками, посолите и запекайте 10–12 минут.
    Мелко нарежьте помидоры и лук и смешайте с рубленой кинзой, соком лайма и солью.

green-smoothie:
  servings: 2
  minutes: 10
  meals: [snack]
  tags: [noCook, budget]
  cover: [cup, all green-puree, middle banana*1]
  ingredients: [1.5 banana, 1 pear, 1 orange, 50 g spinach, 200 ml water]
  en: |
    Green pear smoothie
    Peel the bananas and orange, core the pear and remove any seeds.
    Blend with the spinach and cold water until smooth.
  ru: |
    Зелёный смузи с грушей
    Очистите бананы и апельсин, удалите сердцевину груши и косточки.
    Взбейте блендером со шпинатом и холодной водой до однородности.

broccoli-cheese-bites:
  servings: 4
  minutes: 35
  meals: [snack]
  tags: [oven, childFriendly]
  cover: [tray, all green-fritter*7]
  ingredients: [300 g broccoli, 80 g cheese, 1 egg, 50 g breadcrumbs, salt]
  en: |
    Broccoli and cheese bites
    Heat the oven to 200 °C. Boil the broccoli for 3 minutes, drain, pat dry and chop finely.
    Mix with the grated cheese, egg, breadcrumbs and salt. Shape small balls and bake on a lined tray for 18 minutes.
  ru: |
    Шарики из брокколи с сыром
    Разогрейте духовку до 200 °C. Варите брокколи 3 минуты, обсушите и мелко порубите.
    Смешайте с тёртым сыром, яйцом, сухарями и солью. Скатайте небольшие шарики и запекайте на пергаменте 18 минут.

baked-pears:
  servings: 2
  minutes: 30
  meals: [snack]
  tags: [oven]
  cover: [dish, all baked-pear*4 cinnamon]
  ingredients: [2 pear, 20 g walnuts, 2 tsp honey, 0.5 tsp cinnamon]
  en: |
    Baked pears with walnuts
    Heat the oven to 190 °C. Halve the pears and scoop out the cores.
    Fill with the chopped walnuts, add the honey and cinnamon and bake for 22 minutes, until soft.
  ru: |
    Печёные груши с орехами
    Разогрейте духовку до 190 °C. Разрежьте груши пополам и выньте сердцевину.
    Наполните рублеными орехами, полейте мёдом, посыпьте корицей и запекайте 22 минуты до мягкости.
