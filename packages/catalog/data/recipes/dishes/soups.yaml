borscht:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup, budget, batch]
  cover: [bowl, all beet-broth beet-strip potato boiled-chicken dill, middle sour-cream*1]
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
  tags: [russian, soup, budget, batch]
  cover: [bowl, all beet-broth cabbage kidney-bean potato dill]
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
  tags: [russian, soup, budget, batch]
  cover: [bowl, all amber-broth cabbage pork carrot-strip, middle sour-cream*1]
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
  tags: [russian, soup, batch]
  cover: [bowl, all red-broth sausage olive pickle, middle lemon-slice*1]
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
  tags: [russian, soup, budget, batch]
  cover: [bowl, all broth pickle potato diced-carrot sunflower-seeds, middle sour-cream*1]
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
  cover: [pot, all broth salmon fish carrot dill]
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
  tags: [russian, soup, budget]
  cover: [bowl, all milk diced-cucumber radish ham egg dill]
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
  tags: [soup, budget, childFriendly]
  cover: [bowl, all broth boiled-chicken carrot, center spaghetti parsley]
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
  tags: [russian, soup, childFriendly, batch]
  cover: [bowl, all broth pale-meatball carrot dill]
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
  tags: [russian, soup, budget, batch]
  cover: [bowl, all pea-puree bacon diced-carrot]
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
  tags: [russian, soup, budget, batch]
  cover: [bowl, all brown-broth mushroom potato sunflower-seeds dill]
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
  tags: [georgian, soup, batch]
  cover: [bowl, all red-broth beef sesame parsley]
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
  tags: [middleEastern, soup, budget, batch]
  cover: [bowl, all red-curry paprika, middle lemon*1]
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
  tags: [soup, budget, childFriendly, batch]
  cover: [bowl, all pumpkin-puree seeds, middle chickpea]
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
  tags: [italian, soup, batch]
  cover: [bowl, all red-broth zucchini white-bean carrot noodle]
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
  tags: [soup, budget, childFriendly, batch]
  cover: [bowl, all pale-green-puree, center broccoli crouton grated-cheese]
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
  tags: [soup, childFriendly]
  cover: [bowl, all chowder salmon potato dill]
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
  tags: [italian, soup, onePan, budget, batch]
  cover: [bowl, all red-broth white-bean spinach]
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
  cover: [bowl, all chowder shrimp mushroom paprika, top lime*1]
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

fresh-cabbage-shchi:
  servings: 4
  minutes: 50
  meals: [lunch]
  tags: [russian, soup, budget, batch]
  cover: [bowl, all broth cabbage diced-tomato boiled-chicken, bottom rye-bread*1]
  ingredients: [500 g chicken-thighs, 450 g cabbage, 500 g potatoes, 1 carrot, 1 onion, 1 tomato, 2 tbsp oil, 2 l water, 80 g sour-cream, 4 slice rye-bread, salt]
  en: |
    Fresh cabbage shchi
    Simmer pieces of the chicken in the salted water for 15 minutes, skimming the foam. Fry the chopped onion, carrot and tomato in the oil.
    Add the shredded cabbage, cubed potatoes and fried vegetables and simmer for 20 minutes.
    Serve with the sour cream and bread.
  ru: |
    Щи из свежей капусты
    Варите кусочки курицы в подсоленной воде 15 минут, снимая пену. Обжарьте нарезанные лук, морковь и помидор в масле.
    Добавьте нашинкованную капусту, кубики картофеля и зажарку и варите 20 минут.
    Подавайте со сметаной и хлебом.

chicken-buckwheat-soup:
  servings: 4
  minutes: 40
  meals: [lunch, dinner]
  tags: [russian, soup, budget, childFriendly, batch]
  cover: [bowl, all broth boiled-chicken potato carrot, middle buckwheat]
  ingredients: [600 g chicken-thighs, 150 g buckwheat, 500 g potatoes, 2 carrot, 1 onion, 2 tbsp oil, 2 l water, 10 g parsley, salt]
  en: |
    Chicken and buckwheat soup
    Simmer pieces of the chicken in the salted water for 12 minutes, skimming the foam. Fry the chopped onion and carrots in the oil.
    Add the cubed potatoes, rinsed buckwheat and fried vegetables. Simmer for 18 minutes and add the parsley.
  ru: |
    Гречневый суп с курицей
    Варите кусочки курицы в подсоленной воде 12 минут, снимая пену. Обжарьте нарезанные лук и морковь в масле.
    Добавьте кубики картофеля, промытую гречку и зажарку. Варите 18 минут и посыпьте петрушкой.

turkey-rice-soup:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [soup, childFriendly, batch]
  cover: [bowl, all broth boiled-chicken pea diced-carrot, middle rice]
  ingredients: [550 g turkey, 150 g rice, 400 g potatoes, 2 carrot, 1 onion, 120 g peas, 2.5 tbsp oil, 2 l water, salt]
  en: |
    Turkey and rice soup
    Soften the diced onion and carrots in the oil in a pot for 5 minutes. Add the cubed turkey, water and salt and bring to a boil.
    Add the diced potatoes and rinsed rice and simmer for 15 minutes. Add the peas and cook for 3 minutes.
  ru: |
    Рисовый суп с индейкой
    Обжаривайте кубики лука и моркови в масле в кастрюле 5 минут. Добавьте кусочки индейки, воду и соль и доведите до кипения.
    Положите нарезанный картофель и промытый рис и варите 15 минут. Всыпьте горошек и варите 3 минуты.

chicken-cheese-soup:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [soup, childFriendly, batch]
  cover: [bowl, all chowder chicken diced-carrot dill]
  ingredients: [450 g chicken-breast, 650 g potatoes, 200 g cream-cheese, 1 carrot, 1 onion, 20 g butter, 1.5 l water, 10 g dill, salt]
  en: |
    Creamy cheese soup with chicken
    Soften the chopped onion and grated carrot in the butter in a pot. Add the cubed chicken and potatoes, water and salt and simmer for 18 minutes.
    Whisk the cream cheese with a ladle of the broth until smooth. Stir it in, heat without boiling and add the dill.
  ru: |
    Сырный суп с курицей
    Обжарьте нарезанный лук и тёртую морковь в масле в кастрюле. Добавьте кубики курицы и картофеля, воду и соль и варите 18 минут.
    Размешайте сыр с половником бульона до однородности. Влейте в суп, прогрейте без кипения и добавьте укроп.

dumpling-soup:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [russian, soup, budget, childFriendly]
  cover: [bowl, all amber-broth dumpling-piece carrot dill]
  ingredients: [550 g chicken-thighs, 400 g potatoes, 140 g flour, 2 egg, 50 ml milk, 1 carrot, 1 onion, 1.5 tbsp oil, 2 l water, 10 g dill, salt]
  en: |
    Chicken soup with dumplings
    Simmer pieces of the chicken in the salted water for 12 minutes. Add the cubed potatoes, and the onion and carrot fried in the oil, and cook for 10 minutes.
    Beat the eggs, milk, flour and a pinch of salt into a thick batter. Drop half-teaspoonfuls into the soup with a wet spoon.
    Simmer for 5 minutes after they float, then add the dill.
  ru: |
    Куриный суп с клёцками
    Варите кусочки курицы в подсоленной воде 12 минут. Добавьте кубики картофеля и обжаренные в масле лук и морковь и варите 10 минут.
    Замесите густое тесто из яиц, молока, муки и щепотки соли. Мокрой чайной ложкой опускайте в суп небольшие кусочки.
    Варите 5 минут после того, как клёцки всплывут, и добавьте укроп.

canned-salmon-soup:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [russian, soup, budget, batch]
  cover: [bowl, all broth tuna potato dill, bottom rye-bread*1]
  ingredients: [400 g canned-salmon, 650 g potatoes, 80 g rice, 1 carrot, 1 onion, 2 tbsp oil, 1.75 l water, 1 bay-leaf, 10 g dill, 4 slice rye-bread, salt]
  en: |
    Canned salmon soup
    Soften the chopped onion and carrot in the oil in a pot. Add the water, cubed potatoes and rinsed rice and simmer for 15 minutes.
    Add the fish in large flakes, the bay leaf and salt and simmer for 5 minutes. Serve with the dill and bread.
  ru: |
    Суп из консервированной горбуши
    Обжарьте нарезанные лук и морковь в масле в кастрюле. Добавьте воду, кубики картофеля и промытый рис и варите 15 минут.
    Положите крупные кусочки рыбы, лавровый лист и соль и варите 5 минут. Подавайте с укропом и хлебом.

kidney-bean-soup:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [russian, soup, budget, batch]
  cover: [bowl, all amber-broth kidney-bean potato parsley]
  ingredients: [720 g kidney-beans, 650 g potatoes, 2 carrot, 1 onion, 2 tbsp tomato-paste, 4 tbsp oil, 2 clove garlic, 1.5 l water, 10 g parsley, salt]
  en: |
    Red bean and potato soup
    Fry the chopped onion and carrots in the oil in a pot for 6 minutes and stir in the tomato paste.
    Add the water, cubed potatoes and salt and simmer for 15 minutes.
    Add the beans and crushed garlic and cook for 7 minutes. Sprinkle with the parsley.
  ru: |
    Фасолевый суп с картофелем
    Обжаривайте нарезанные лук и морковь в масле в кастрюле 6 минут и вмешайте томатную пасту.
    Добавьте воду, кубики картофеля и соль и варите 15 минут.
    Положите фасоль и давленый чеснок и варите 7 минут. Посыпьте петрушкой.

cream-of-mushroom-soup:
  servings: 4
  minutes: 35
  meals: [lunch]
  tags: [soup, budget, batch]
  cover: [bowl, all mushroom-sauce, center cream-swirl*1, middle mushroom*3]
  ingredients: [650 g mushrooms, 550 g potatoes, 2 onion, 250 ml cream, 35 g butter, 800 ml water, 6 slice bread, salt, pepper]
  en: |
    Cream of mushroom soup
    Fry the sliced mushrooms and onions in the butter in a pot for 10 minutes. Set a few slices aside.
    Add the diced potatoes and water and simmer for 15 minutes. Blend with the cream, season and reheat.
    Toast cubes of the bread in a dry pan and serve on the soup with the reserved mushrooms.
  ru: |
    Грибной крем-суп
    Жарьте нарезанные грибы и лук в масле в кастрюле 10 минут. Отложите несколько ломтиков.
    Добавьте кубики картофеля и воду и варите 15 минут. Измельчите блендером со сливками, посолите, поперчите и прогрейте.
    Подсушите кубики хлеба на сухой сковороде и выложите в суп вместе с отложенными грибами.

potato-bacon-soup:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [soup, budget, childFriendly, batch]
  cover: [bowl, all cream-sauce, center bacon grated-cheese scallion]
  ingredients: [1100 g potatoes, 130 g bacon, 1 onion, 400 ml milk, 80 g cheese, 700 ml water, 20 g scallions, salt]
  en: |
    Potato soup with bacon
    Fry the chopped bacon in a pot until crisp and lift it out. Soften the chopped onion in its fat.
    Add the cubed potatoes and water and simmer for 18 minutes. Mash, stir in the milk, add salt and reheat.
    Top with the bacon, grated cheese and scallions.
  ru: |
    Картофельный суп-пюре с беконом
    Обжарьте нарезанный бекон в кастрюле до хруста и выньте. В вытопившемся жире обжарьте лук.
    Добавьте кубики картофеля и воду и варите 18 минут. Разомните, влейте молоко, посолите и прогрейте.
    Посыпьте беконом, тёртым сыром и зелёным луком.

tomato-soup-with-toasties:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [soup, budget, childFriendly]
  cover: [bowl, all tomato-sauce, left cream-swirl*1, right cheese-quesadilla*1]
  ingredients: [1000 g canned-tomatoes, 1 onion, 1 carrot, 2 tbsp olive-oil, 100 ml cream, 400 ml water, 8 slice bread, 160 g cheese, 15 g butter, salt]
  en: |
    Tomato soup with grilled cheese
    Soften the chopped onion and carrot in the oil for 5 minutes. Add the tomatoes, water and salt, simmer for 18 minutes and blend with the cream.
    Sandwich the cheese between the bread and fry in the butter for 3 minutes on each side. Cut into triangles for dipping.
  ru: |
    Томатный суп с горячими сырными сэндвичами
    Обжаривайте нарезанные лук и морковь в оливковом масле 5 минут. Добавьте томаты, воду и соль, варите 18 минут и измельчите блендером со сливками.
    Вложите сыр между ломтиками хлеба и жарьте в сливочном масле по 3 минуты с каждой стороны. Разрежьте на треугольники.

carrot-lentil-soup:
  servings: 4
  minutes: 35
  meals: [lunch, dinner]
  tags: [soup, childFriendly, batch]
  cover: [bowl, all pumpkin-puree, center cream-swirl*1 seeds]
  ingredients: [8 carrot, 280 g red-lentils, 250 ml coconut-milk, 1 onion, 15 g ginger, 1.5 tbsp oil, 1.25 l water, 20 g pumpkin-seeds, salt]
  en: |
    Carrot and coconut soup
    Soften the chopped onion, ginger and carrots in the oil for 6 minutes.
    Add the rinsed lentils and water and simmer for 20 minutes.
    Blend with the coconut milk and salt and sprinkle with the seeds.
  ru: |
    Морковный суп-пюре с кокосовым молоком
    Обжаривайте нарезанные лук, имбирь и морковь в масле 6 минут.
    Добавьте промытую чечевицу и воду и варите 20 минут.
    Измельчите блендером с кокосовым молоком и солью и посыпьте семечками.

corn-chowder:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [soup, budget, childFriendly, batch]
  cover: [bowl, all chowder corn diced-tomato scallion]
  ingredients: [500 g corn, 750 g potatoes, 1 bell-pepper, 1 onion, 500 ml milk, 35 g butter, 100 g cheese, 500 ml water, 20 g scallions, salt]
  en: |
    Corn chowder
    Soften the diced onion and pepper in the butter for 5 minutes. Add the diced potatoes, water and salt and simmer for 12 minutes.
    Add the corn and milk and heat for 5 minutes. Blend a third of the soup and stir it back in with the grated cheese. Top with the scallions.
  ru: |
    Кукурузный чаудер
    Обжаривайте кубики лука и перца в масле 5 минут. Добавьте нарезанный картофель, воду и соль и варите 12 минут.
    Добавьте кукурузу и молоко и прогревайте 5 минут. Треть супа измельчите блендером и верните в кастрюлю с тёртым сыром. Посыпьте зелёным луком.

green-pea-soup:
  servings: 3
  minutes: 20
  meals: [lunch]
  tags: [soup, budget, childFriendly, batch]
  cover: [bowl, all green-puree sunflower-seeds, middle pea]
  ingredients: [700 g peas, 400 g potatoes, 1 onion, 3 tbsp olive-oil, 900 ml water, 35 g sunflower-seeds, 1 tbsp lemon-juice, salt]
  en: |
    Green pea soup
    Soften the chopped onion in the oil. Add the finely diced potatoes, boiling water and salt and simmer for 10 minutes.
    Add the peas and cook for 4 minutes. Blend with the lemon juice and sprinkle with the seeds.
  ru: |
    Суп-пюре из зелёного горошка
    Обжарьте нарезанный лук в масле. Добавьте мелкие кубики картофеля, кипяток и соль и варите 10 минут.
    Всыпьте горошек и варите 4 минуты. Измельчите блендером с лимонным соком и посыпьте семечками.

cauliflower-bean-soup:
  servings: 4
  minutes: 30
  meals: [lunch]
  tags: [soup, budget, batch]
  cover: [bowl, all cream-sauce paprika seeds, middle golden-cauliflower*2]
  ingredients: [800 g cauliflower, 600 g white-beans, 400 g potatoes, 1 onion, 3 clove garlic, 4 tbsp olive-oil, 1.25 l water, 40 g pumpkin-seeds, 1 tsp paprika, salt]
  en: |
    Cauliflower and white bean soup
    Soften the chopped onion and garlic in half the oil. Add the florets, diced potatoes, water and salt and simmer for 15 minutes.
    Add the beans, heat through and blend until smooth. Top with the remaining oil, the seeds and paprika.
  ru: |
    Суп-пюре из цветной капусты с фасолью
    Обжарьте рубленые лук и чеснок в половине масла. Добавьте соцветия капусты, кубики картофеля, воду и соль и варите 15 минут.
    Положите фасоль, прогрейте и измельчите блендером. Полейте оставшимся маслом, посыпьте семечками и паприкой.

green-shchi:
  servings: 4
  minutes: 40
  meals: [lunch]
  tags: [russian, soup]
  cover: [bowl, all green-broth spinach potato, middle boiled-egg*1]
  ingredients: [500 g chicken-thighs, 700 g potatoes, 250 g spinach, 4 egg, 1 carrot, 1 onion, 1.5 tbsp oil, 2 tbsp lemon-juice, 1.75 l water, 100 g sour-cream, salt]
  en: |
    Green shchi with egg
    Simmer pieces of the chicken in the salted water for 12 minutes. Boil the eggs separately for 10 minutes.
    Add the cubed potatoes, and the onion and carrot fried in the oil, and cook for 15 minutes.
    Add the shredded spinach and lemon juice and cook for 2 minutes. Serve with egg halves and the sour cream.
  ru: |
    Зелёные щи с яйцом
    Варите кусочки курицы в подсоленной воде 12 минут. Отдельно варите яйца 10 минут.
    Добавьте кубики картофеля и обжаренные в масле лук и морковь и варите 15 минут.
    Положите нарезанный шпинат, влейте лимонный сок и варите 2 минуты. Подавайте с половинками яиц и сметаной.

cold-beet-soup:
  servings: 4
  minutes: 60
  meals: [lunch]
  tags: [russian, soup, makeAhead, budget]
  cover: [bowl, all cold-beet diced-cucumber dill, middle boiled-egg*1]
  ingredients: [500 g beets, 1 l kefir, 3 cucumber, 4 egg, 700 g potatoes, 100 g sour-cream, 30 g scallions, 15 g dill, 300 ml water, salt]
  en: |
    Chilled beet soup
    Boil the beets for 45 minutes, until tender, and cool in cold water. Meanwhile boil the potatoes for 20 minutes and the eggs for 10 minutes.
    Peel and grate the beets. Mix with the diced cucumbers, herbs, cold kefir, sour cream, water and salt.
    Serve with egg halves, and the warm potatoes on the side.
  ru: |
    Холодный свекольник на кефире
    Варите свёклу 45 минут до мягкости и остудите в холодной воде. Тем временем варите картофель 20 минут, а яйца 10 минут.
    Очистите и натрите свёклу. Смешайте с кубиками огурцов, зеленью, холодным кефиром, сметаной, водой и солью.
    Подавайте с половинками яиц и тёплым картофелем.

chicken-tortilla-soup:
  servings: 4
  minutes: 30
  meals: [lunch, dinner]
  tags: [mexican, soup, batch]
  cover: [bowl, all red-broth corn boiled-chicken avocado, middle chip*3]
  ingredients: [450 g chicken-breast, 300 g kidney-beans, 200 g corn, 400 g canned-tomatoes, 1 onion, 2 tsp cumin, 2 tbsp oil, 1 l water, 4 corn-tortilla, 1 avocado, 1 tbsp lime-juice, salt]
  en: |
    Chicken tortilla soup
    Soften the chopped onion with the cumin in half the oil. Add the tomatoes, water, salt and halved chicken breasts and simmer for 18 minutes.
    Shred the chicken and return it with the beans, corn and lime juice. Heat through.
    Fry strips of tortilla in the remaining oil until crisp. Add them and the diced avocado when serving.
  ru: |
    Мексиканский куриный суп с тортильей
    Обжарьте нарезанный лук с зирой в половине масла. Добавьте томаты, воду, соль и разрезанное пополам филе и варите 18 минут.
    Разберите курицу на волокна и верните в суп с фасолью, кукурузой и соком лайма. Прогрейте.
    Обжарьте полоски тортильи в оставшемся масле до хруста. Добавьте их и кубики авокадо при подаче.

lagman:
  servings: 4
  minutes: 55
  meals: [lunch, dinner]
  tags: [asian, soup, batch]
  cover: [bowl, all red-broth, center spaghetti beef pepper parsley]
  ingredients: [450 g beef, 240 g spaghetti, 2 bell-pepper, 2 tomato, 1 carrot, 1 onion, 3 clove garlic, 2 tbsp tomato-paste, 1 tsp cumin, 2 tbsp oil, 1 l water, 10 g cilantro, salt]
  en: |
    Beef lagman
    Brown thin strips of the beef in the oil for 5 minutes. Add the sliced onion, carrot and peppers and fry for 6 minutes.
    Add the chopped tomatoes and garlic, tomato paste, cumin, water and salt. Cover and simmer for 35 minutes.
    Boil the spaghetti for 9 minutes, divide among bowls and ladle the soup over. Top with the cilantro.
  ru: |
    Лагман с говядиной
    Обжаривайте тонкие полоски говядины в масле 5 минут. Добавьте нарезанные лук, морковь и перец и жарьте 6 минут.
    Добавьте рубленые помидоры и чеснок, томатную пасту, зиру, воду и соль. Тушите под крышкой 35 минут.
    Варите спагетти 9 минут, разложите по мискам и залейте супом. Посыпьте кинзой.

goulash-soup:
  servings: 4
  minutes: 60
  meals: [lunch, dinner]
  tags: [soup, batch]
  cover: [pot, all red-broth beef potato pepper]
  ingredients: [520 g beef, 750 g potatoes, 2 bell-pepper, 2 onion, 1 carrot, 2 tbsp paprika, 2 tbsp tomato-paste, 2 tbsp oil, 1.5 l water, salt]
  en: |
    Hungarian goulash soup
    Brown small cubes of the beef with the chopped onions in the oil for 8 minutes. Stir in the paprika and tomato paste off the heat.
    Add the water and salt, cover and simmer for 25 minutes.
    Add the diced potatoes, carrot and peppers and simmer for 20 minutes.
  ru: |
    Венгерский суп-гуляш
    Обжаривайте небольшие кубики говядины с нарезанным луком в масле 8 минут. Снимите с огня и вмешайте паприку и томатную пасту.
    Влейте воду, посолите и варите под крышкой 25 минут.
    Добавьте кубики картофеля, моркови и перца и варите 20 минут.

pasta-e-ceci:
  servings: 4
  minutes: 25
  meals: [lunch, dinner]
  tags: [italian, soup, onePan, budget, childFriendly]
  cover: [bowl, all amber-broth chickpea, center red-penne]
  ingredients: [600 g chickpeas, 190 g pasta, 3 tbsp tomato-paste, 1 carrot, 1 onion, 3 clove garlic, 3 tbsp olive-oil, 1 tsp thyme, 1.25 l water, salt]
  en: |
    Chickpea and pasta soup
    Soften the finely chopped onion, carrot and garlic in the oil for 5 minutes. Stir in the tomato paste and thyme.
    Add the chickpeas and crush about a third of them. Pour in the water, add salt and bring to a boil.
    Add the pasta and simmer for 12 minutes, stirring often.
  ru: |
    Густой суп с нутом и макаронами
    Обжаривайте мелко нарезанные лук, морковь и чеснок в масле 5 минут. Вмешайте томатную пасту и тимьян.
    Добавьте нут и разомните примерно треть. Влейте воду, посолите и доведите до кипения.
    Всыпьте макароны и варите 12 минут, часто помешивая.

lemon-lentil-soup:
  servings: 4
  minutes: 45
  meals: [lunch, dinner]
  tags: [middleEastern, soup, budget, batch]
  cover: [bowl, all green-broth spinach, center lentils, middle lemon-slice*1]
  ingredients: [320 g lentils, 400 g potatoes, 150 g spinach, 2 onion, 3 clove garlic, 2 tsp cumin, 4 tbsp olive-oil, 3 tbsp lemon-juice, 1.75 l water, salt]
  en: |
    Lentil soup with spinach and lemon
    Fry the chopped onions and garlic with the cumin in the oil for 6 minutes. Add the rinsed lentils and water and simmer for 15 minutes.
    Add the diced potatoes and salt and cook for 15 minutes. Stir in the spinach and lemon juice and take off the heat.
  ru: |
    Чечевичный суп со шпинатом и лимоном
    Обжаривайте рубленые лук и чеснок с зирой в масле 6 минут. Добавьте промытую чечевицу и воду и варите 15 минут.
    Положите кубики картофеля, посолите и варите 15 минут. Вмешайте шпинат и лимонный сок и снимите с огня.
