borscht:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup]
  cover: [beet, dollop, herb, beetroot]
  ingredients: [500 g chicken-thighs, 1.5 l water, 300 g beets, 300 g cabbage, 400 g potatoes, 1 carrot, 1 onion, 2 tbsp tomato-paste, 2 tbsp oil, 1 tbsp vinegar, 2 clove garlic, 4 tbsp sour-cream, 4 slice rye-bread, 10 g dill, salt]
  en: |
    Borscht with chicken
    Cut up the chicken, cover with the water and bring to a boil. Skim, salt and simmer for 20 minutes.
    Meanwhile, soften the chopped onion and grated carrot in the oil for 5 minutes. Add the grated beets, tomato paste, vinegar and a ladle of broth; cover and stew for 12 minutes.
    Add the diced potatoes and shredded cabbage to the pot and simmer for 15 minutes.
    Stir in the beets and crushed garlic, simmer gently for 5 minutes, then leave covered for 10 minutes.
    Serve with the sour cream, dill and rye bread.
  ru: |
    Борщ с курицей
    Нарежьте курицу, залейте водой и доведите до кипения. Снимите пену, посолите и варите 20 минут.
    Тем временем обжарьте в масле лук и тёртую морковь 5 минут. Добавьте тёртую свёклу, томатную пасту, уксус и половник бульона и тушите под крышкой 12 минут.
    Положите в кастрюлю кубики картофеля и нашинкованную капусту и варите 15 минут.
    Добавьте свёклу и давленый чеснок, томите 5 минут и дайте настояться под крышкой 10 минут.
    Подавайте со сметаной, укропом и ржаным хлебом.

bean-borscht:
  servings: 4
  minutes: 45
  meals: [lunch]
  tags: [russian, soup]
  cover: [beet]
  ingredients: [400 g beets, 600 g kidney-beans, 15 g dill, 500 g potatoes, 300 g cabbage, 2 carrot, 1 onion, 2 tbsp tomato-paste, 3 tbsp oil, 1 tbsp lemon-juice, 2 clove garlic, 1.5 l water, salt]
  en: |
    Lenten borscht with beans
    Bring the water to a boil, salt it, and simmer the diced potatoes and shredded cabbage for 15 minutes.
    Meanwhile, fry the chopped onion and grated carrots in the oil for 5 minutes. Add the grated beets, tomato paste and lemon juice; cover and stew for 12 minutes.
    Add the beets and beans to the pot and simmer gently for 7 minutes.
    Stir in the crushed garlic and dill, and leave covered for 10 minutes.
  ru: |
    Постный борщ с фасолью
    Вскипятите и посолите воду. Варите кубики картофеля и нашинкованную капусту 15 минут.
    Тем временем обжарьте в масле лук и тёртую морковь 5 минут. Добавьте тёртую свёклу, томатную пасту и лимонный сок и тушите под крышкой 12 минут.
    Переложите свёклу и фасоль в кастрюлю и томите 7 минут.
    Добавьте давленый чеснок и укроп и дайте настояться под крышкой 10 минут.

shchi:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup]
  cover: [broth]
  ingredients: [450 g pork-shoulder, 400 g sauerkraut, 1 carrot, 450 g potatoes, 1 onion, 1 tbsp tomato-paste, 1 tbsp oil, 1.5 l water, 2 bay-leaf, 4 tbsp sour-cream, 4 slice rye-bread, salt]
  en: |
    Sauerkraut shchi with pork
    Cut the pork into 2 cm pieces and brown it in the oil in a large pot for 5 minutes. Add the chopped onion, grated carrot and tomato paste and fry for 4 minutes.
    Add the water and bay leaves, bring to a boil, skim, and simmer for 15 minutes.
    Add the diced potatoes and cook for 10 minutes. Only then add the sauerkraut, as its acid keeps potatoes hard, and simmer for 20 minutes.
    Taste for salt. Serve with the sour cream and rye bread.
  ru: |
    Кислые щи со свининой
    Нарежьте свинину кусочками по 2 см и обжарьте в масле в большой кастрюле 5 минут. Добавьте лук, тёртую морковь и томатную пасту и жарьте 4 минуты.
    Влейте воду, положите лавровый лист, доведите до кипения, снимите пену и варите 15 минут.
    Добавьте кубики картофеля и варите 10 минут. Только потом положите капусту, иначе картофель останется твёрдым, и варите 20 минут.
    Посолите по вкусу. Подавайте со сметаной и ржаным хлебом.

solyanka:
  servings: 4
  minutes: 45
  meals: [lunch]
  tags: [russian, soup]
  cover: [tomato, lemon, olive, dollop]
  ingredients: [350 g chicken-thighs, 200 g sausage, 150 g ham, 200 g pickles, 2 onion, 3 tbsp tomato-paste, 1 tbsp oil, 60 g olives, 1.6 l water, 2 tbsp lemon-juice, 4 tbsp sour-cream, 4 slice rye-bread]
  en: |
    Meat solyanka
    Cut the chicken into strips and simmer it in the water for 20 minutes, skimming the foam.
    Meanwhile, fry the sliced onions in the oil for 6 minutes. Add the sausage, ham and pickles in strips, then the tomato paste, and cook for 6 minutes more.
    Add this to the pot with the olives and simmer for 10 minutes.
    Stir in the lemon juice. Serve with the sour cream and rye bread.
  ru: |
    Солянка мясная
    Нарежьте курицу полосками и варите в воде 20 минут, снимая пену.
    Тем временем обжарьте лук в масле 6 минут. Добавьте нарезанные соломкой колбасу, ветчину и огурцы, затем томатную пасту и готовьте ещё 6 минут.
    Переложите всё в кастрюлю, добавьте маслины и варите 10 минут.
    Влейте лимонный сок. Подавайте со сметаной и ржаным хлебом.

rassolnik:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup]
  cover: [broth]
  ingredients: [500 g chicken-thighs, 250 g pickles, 450 g potatoes, 120 g barley, 2 carrot, 1 onion, 2 tbsp oil, 2 l water, 4 tbsp sour-cream, 10 g dill, salt]
  en: |
    Rassolnik with pearl barley
    Put the rinsed barley and cut-up chicken in the water. Bring to a boil, skim, and simmer for 30 minutes.
    Add the diced potatoes and cook for 12 minutes.
    Meanwhile, fry the chopped onion and grated carrots in the oil for 5 minutes. Add the grated pickles and stew for 5 minutes more.
    Stir the vegetables into the soup and simmer for 7 minutes. Taste before salting, and serve with the sour cream and dill.
  ru: |
    Рассольник с перловкой
    Залейте водой промытую перловку и нарезанную курицу. Доведите до кипения, снимите пену и варите 30 минут.
    Добавьте кубики картофеля и варите 12 минут.
    Тем временем обжарьте в масле лук и тёртую морковь 5 минут. Добавьте тёртые огурцы и тушите ещё 5 минут.
    Переложите овощи в суп и варите 7 минут. Попробуйте, прежде чем солить, и подавайте со сметаной и укропом.

ukha:
  servings: 4
  minutes: 35
  meals: [lunch]
  tags: [russian, soup]
  cover: [broth, fish, carrot, herb]
  ingredients: [400 g salmon, 300 g cod, 600 g potatoes, 2 carrot, 1 onion, 70 g millet, 1.5 l water, 2 bay-leaf, 15 g dill, salt, pepper]
  en: |
    Ukha with salmon and cod
    Bring the water to a boil with the whole peeled onion, bay leaves and salt.
    Add the potatoes in chunks, sliced carrots and well-rinsed millet. Simmer for 15 minutes.
    Add the fish in large pieces and keep at a bare simmer for 8 minutes, until it flakes.
    Remove the onion, add the dill and pepper, and leave covered for 5 minutes.
  ru: |
    Уха из лосося и трески
    Вскипятите воду с целой очищенной луковицей, лавровым листом и солью.
    Добавьте крупно нарезанный картофель, кружочки моркови и промытое пшено. Варите 15 минут.
    Положите рыбу крупными кусками и варите при едва заметном кипении 8 минут.
    Выньте луковицу, добавьте укроп и перец и оставьте под крышкой на 5 минут.

okroshka:
  servings: 4
  minutes: 35
  meals: [lunch]
  tags: [russian, soup]
  cover: [cream]
  ingredients: [2 cucumber, 5 egg, 20 g dill, 550 g potatoes, 350 g ham, 150 g radishes, 40 g scallions, 1.2 l kefir, 300 ml water, 2 tsp mustard, salt]
  en: |
    Cold okroshka with kefir
    Boil the diced potatoes in salted water for 10 minutes, and the eggs for the same time in another pot. Cool both in cold water and drain.
    Dice the eggs, ham, cucumbers and radishes. Chop the scallions and dill and crush them with a little salt.
    Whisk the cold kefir with the water and mustard.
    Divide everything between bowls and pour the kefir over it.
  ru: |
    Окрошка на кефире
    Варите кубики картофеля в подсоленной воде 10 минут, столько же отдельно варите яйца. Остудите всё в холодной воде.
    Нарежьте кубиками яйца, ветчину, огурцы и редис. Лук и укроп порубите и разотрите с солью.
    Смешайте холодный кефир с водой и горчицей.
    Разложите всё по тарелкам и залейте кефиром.

chicken-noodle-soup:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [soup]
  cover: [broth]
  ingredients: [600 g chicken-thighs, 2 carrot, 10 g parsley, 170 g pasta, 300 g potatoes, 1 onion, 1.5 tbsp oil, 1.8 l water, 1 bay-leaf, salt, pepper]
  en: |
    Chicken noodle soup
    Soften the chopped onion and sliced carrots in the oil in a large pot for 4 minutes.
    Add the chicken, water, bay leaf and salt. Bring to a boil, skim, and simmer for 20 minutes.
    Lift out the chicken. Add the finely diced potatoes and the pasta and cook for 10 minutes.
    Shred the chicken, return it to the pot and add the parsley and pepper.
  ru: |
    Куриный суп с лапшой
    Обжарьте лук и кружочки моркови в масле в большой кастрюле 4 минуты.
    Добавьте курицу, воду, лавровый лист и соль. Доведите до кипения, снимите пену и варите 20 минут.
    Выньте курицу. Положите мелко нарезанный картофель и макароны и варите 10 минут.
    Разберите курицу на кусочки, верните в суп, добавьте петрушку и перец.

meatball-soup:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [russian, soup]
  cover: [broth]
  ingredients: [550 g ground-turkey, 2 carrot, 10 g dill, 550 g potatoes, 100 g rice, 2 onion, 2 tbsp oil, 1.8 l water, salt, pepper]
  en: |
    Turkey meatball soup
    Grate half the onion, mix it with the turkey, salt and pepper, and roll walnut-size balls with wet hands.
    Bring the water to a boil, salt it, and simmer the diced potatoes and rinsed rice for 8 minutes.
    Meanwhile, fry the remaining chopped onion and the grated carrots in the oil for 5 minutes.
    Add the meatballs and fried vegetables and simmer for 12 minutes, until the meatballs are cooked through. Sprinkle with dill.
  ru: |
    Суп с фрикадельками из индейки
    Натрите половину лука, смешайте с фаршем, солью и перцем и мокрыми руками скатайте шарики с грецкий орех.
    Вскипятите и посолите воду. Варите кубики картофеля и промытый рис 8 минут.
    Тем временем обжарьте в масле оставшийся лук и тёртую морковь 5 минут.
    Добавьте в суп фрикадельки и зажарку и варите 12 минут до готовности. Посыпьте укропом.

split-pea-soup:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup]
  cover: [pumpkin]
  ingredients: [280 g split-peas, 150 g bacon, 2 carrot, 350 g potatoes, 1 onion, 1.8 l water, 1 bay-leaf, salt, pepper]
  en: |
    Split pea soup with bacon
    Rinse the peas and simmer them in the unsalted water with the bay leaf for 40 minutes, skimming the foam.
    Meanwhile, fry the chopped bacon for 4 minutes. Add the diced onion and carrots and fry for 5 minutes more.
    Add the diced potatoes and the contents of the pan to the pot. Simmer for 15 minutes, until the peas fall apart, and season.
  ru: |
    Гороховый суп с беконом
    Промойте горох и варите в несолёной воде с лавровым листом 40 минут, снимая пену.
    Тем временем обжарьте нарезанный бекон 4 минуты. Добавьте кубики лука и моркови и жарьте ещё 5 минут.
    Положите в кастрюлю картофель и зажарку. Варите 15 минут, пока горох не разварится, посолите и поперчите.

mushroom-barley-soup:
  servings: 4
  minutes: 55
  meals: [lunch]
  tags: [russian, soup]
  cover: [broth]
  ingredients: [500 g mushrooms, 600 g potatoes, 15 g dill, 170 g barley, 2 carrot, 2 onion, 45 g butter, 2 l water, 6 tbsp sour-cream, salt, pepper]
  en: |
    Mushroom and barley soup
    Rinse the barley and simmer it in the salted water for 30 minutes.
    Meanwhile, fry the sliced mushrooms in the butter for 8 minutes, until brown. Add the chopped onions and grated carrots and fry for 5 minutes.
    Add the diced potatoes and the mushrooms to the pot and simmer for 15 minutes.
    Season with pepper and serve with the sour cream and dill.
  ru: |
    Грибной суп с перловкой
    Промойте перловку и варите в подсоленной воде 30 минут.
    Тем временем обжарьте нарезанные грибы в масле 8 минут до румяности. Добавьте лук и тёртую морковь и жарьте 5 минут.
    Положите в кастрюлю кубики картофеля и грибы и варите 15 минут.
    Поперчите и подавайте со сметаной и укропом.

kharcho:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [georgian, soup]
  cover: [tomato]
  ingredients: [500 g beef, 20 g cilantro, 4 clove garlic, 120 g rice, 60 g walnuts, 400 g canned-tomatoes, 2 onion, 1 tbsp oil, 2 tsp coriander, 0.5 tsp chili, 1.6 l water, salt]
  en: |
    Beef kharcho
    Cut the beef into 2 cm pieces and brown it in the oil in a large pot for 5 minutes. Add the chopped onions, coriander and chili and fry for 4 minutes.
    Add the tomatoes, water and salt. Cover and simmer for 30 minutes.
    Add the rinsed rice and cook for 15 minutes.
    Pound the walnuts with the garlic and stir them in with the chopped cilantro. Simmer for 2 minutes.
  ru: |
    Харчо с говядиной
    Нарежьте говядину кусочками по 2 см и обжарьте в масле в большой кастрюле 5 минут. Добавьте лук, кориандр и чили и жарьте 4 минуты.
    Добавьте томаты, воду и соль. Варите под крышкой 30 минут.
    Всыпьте промытый рис и варите 15 минут.
    Растолките орехи с чесноком и добавьте в суп вместе с рубленой кинзой. Прогрейте 2 минуты.

red-lentil-soup:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [middleEastern, soup]
  cover: [pumpkin]
  ingredients: [350 g red-lentils, 2 carrot, 3 tbsp lemon-juice, 1 onion, 250 g potatoes, 2 tbsp tomato-paste, 3 tbsp olive-oil, 2 tsp cumin, 1 tsp paprika, 1.7 l water, salt]
  en: |
    Turkish red lentil soup
    Soften the chopped onion and carrots in the oil for 5 minutes. Stir in the tomato paste and spices.
    Add the rinsed lentils, finely diced potatoes and water. Simmer for 18 minutes, until the lentils collapse.
    Blend until smooth, then add salt and the lemon juice.
  ru: |
    Турецкий чечевичный суп
    Обжарьте нарезанные лук и морковь в масле 5 минут. Вмешайте томатную пасту и специи.
    Добавьте промытую чечевицу, мелко нарезанный картофель и воду. Варите 18 минут, пока чечевица не разварится.
    Взбейте блендером, посолите и добавьте лимонный сок.

pumpkin-soup:
  servings: 4
  minutes: 35
  meals: [lunch]
  tags: [soup]
  cover: [pumpkin, chickpeas, seeds, ginger-root]
  ingredients: [1000 g pumpkin, 480 g chickpeas, 60 g pumpkin-seeds, 350 g potatoes, 1 onion, 15 g ginger, 3 tbsp olive-oil, 1 tsp paprika, 1 l water, salt]
  en: |
    Pumpkin soup with crisp chickpeas
    Soften the chopped onion and ginger in half the oil for 4 minutes. Add the cubed pumpkin and potatoes, the water and salt, and simmer for 20 minutes.
    Meanwhile, dry the chickpeas and fry them in the remaining oil for 8 minutes. Add the seeds and paprika and fry for 1 minute more.
    Blend the soup until smooth and top with the chickpeas and seeds.
  ru: |
    Тыквенный суп с хрустящим нутом
    Обжарьте лук и имбирь в половине масла 4 минуты. Добавьте кубики тыквы и картофеля, воду и соль и варите 20 минут.
    Тем временем обсушите нут и обжарьте в оставшемся масле 8 минут. Добавьте семечки и паприку и жарьте ещё 1 минуту.
    Взбейте суп блендером и посыпьте нутом с семечками.

minestrone:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [italian, soup]
  cover: [tomato]
  ingredients: [480 g white-beans, 2 carrot, 1 zucchini, 160 g pasta, 400 g canned-tomatoes, 2 stalk celery, 1 onion, 2 clove garlic, 3 tbsp olive-oil, 1 tsp oregano, 1.5 l water, 40 g parmesan, salt]
  en: |
    Minestrone
    Dice the onion, carrots and celery and soften them in the oil for 8 minutes. Add the chopped garlic and oregano.
    Add the tomatoes, water and salt, and simmer for 12 minutes.
    Add the diced zucchini, beans and pasta and cook for 10 minutes, until the pasta is tender.
    Serve with the grated Parmesan.
  ru: |
    Минестроне
    Нарежьте лук, морковь и сельдерей кубиками и потомите в масле 8 минут. Добавьте рубленый чеснок и орегано.
    Добавьте томаты, воду и соль и варите 12 минут.
    Положите кубики кабачка, фасоль и макароны и варите 10 минут до их готовности.
    Подавайте с тёртым пармезаном.

broccoli-cheese-soup:
  servings: 4
  minutes: 30
  meals: [lunch]
  tags: [soup]
  cover: [green]
  ingredients: [600 g broccoli, 130 g cheese, 4 slice bread, 450 g potatoes, 1 onion, 25 g butter, 400 ml milk, 700 ml water, salt, pepper]
  en: |
    Broccoli and cheese soup
    Soften the chopped onion in the butter for 4 minutes. Add the diced potatoes and water and simmer for 10 minutes.
    Add the broccoli florets and cook for 6 minutes.
    Pour in the milk, heat through and blend. Off the heat, stir in the grated cheese and season.
    Toast the bread, cut it into cubes and scatter on top.
  ru: |
    Сырный суп с брокколи
    Обжарьте лук в масле 4 минуты. Добавьте кубики картофеля и воду и варите 10 минут.
    Положите соцветия брокколи и варите 6 минут.
    Влейте молоко, прогрейте и взбейте блендером. Снимите с огня, вмешайте тёртый сыр, посолите и поперчите.
    Поджарьте хлеб, нарежьте кубиками и посыпьте суп.

finnish-salmon-soup:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [soup]
  cover: [cream]
  ingredients: [500 g salmon, 2 carrot, 20 g dill, 600 g potatoes, 1 onion, 20 g butter, 250 ml cream, 1 l water, salt, pepper]
  en: |
    Creamy Finnish salmon soup
    Soften the chopped onion and sliced carrots in the butter for 5 minutes.
    Add the cubed potatoes, water and salt, and simmer for 12 minutes.
    Add the salmon in large cubes and the cream. Simmer gently for 5 minutes, then add the dill and pepper.
  ru: |
    Финский сливочный суп с лососем
    Потомите лук и кружочки моркови в масле 5 минут.
    Добавьте кубики картофеля, воду и соль и варите 12 минут.
    Положите крупные кубики лосося и влейте сливки. Варите на слабом огне 5 минут, затем добавьте укроп и перец.

tomato-bean-soup:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [italian, soup, onePan]
  cover: [tomato]
  ingredients: [480 g white-beans, 100 g spinach, 3 clove garlic, 400 g canned-tomatoes, 1 onion, 2.5 tbsp olive-oil, 1 tsp oregano, 400 ml water, salt, pepper]
  en: |
    Tuscan tomato and bean soup
    Soften the finely chopped onion and garlic in the oil for 4 minutes.
    Add the tomatoes, beans, oregano and hot water. Simmer for 10 minutes, crushing some of the beans to thicken the soup.
    Stir in the spinach until it wilts, and season.
  ru: |
    Тосканский томатный суп с фасолью
    Обжарьте мелко нарезанные лук и чеснок в масле 4 минуты.
    Добавьте томаты, фасоль, орегано и горячую воду. Варите 10 минут, разминая часть фасоли для густоты.
    Вмешайте шпинат, дайте ему обмякнуть, посолите и поперчите.

coconut-shrimp-soup:
  servings: 2
  minutes: 20
  meals: [lunch, dinner]
  tags: [asian, soup]
  cover: [cream]
  ingredients: [250 g shrimp, 150 g mushrooms, 2 tbsp lime-juice, 100 g rice-noodles, 200 ml coconut-milk, 15 g ginger, 0.5 tsp chili, 600 ml water, 10 g cilantro, salt]
  en: |
    Coconut noodle soup with shrimp
    Bring the water and coconut milk to a simmer with the sliced ginger, chili and salt. Add the sliced mushrooms and cook for 5 minutes.
    Add the noodles and shrimp and simmer for 4 minutes, until the shrimp are pink and the noodles soft.
    Stir in the lime juice and sprinkle with cilantro.
  ru: |
    Кокосовый суп с креветками и лапшой
    Доведите до кипения воду с кокосовым молоком, ломтиками имбиря, чили и солью. Добавьте нарезанные грибы и варите 5 минут.
    Положите лапшу и креветки и варите 4 минуты, пока креветки не порозовеют.
    Влейте сок лайма и посыпьте кинзой.
