/** Keywords by Fluent Emoji name, separated by spaces; `_` joins the two words of a phrase. */
export const ICON_KEYWORDS = {
  avocado: 'avocado guacamole авокадо гуакамоле',
  bacon:
    'bacon ham prosciutto pancetta lard salo pastrami jerky gammon бекон ветчина сало грудинка буженина',
  bagel: 'bagel бублик сушки баранки бейгл',
  baguetteBread: 'baguette ciabatta breadstick loaf багет батон чиабатта',
  banana: 'banana plantain банан',
  beans:
    'bean lentil chickpea dal dhal hummus soybean tofu tempeh фасоль чечевица нут хумус тофу бобы',
  beerMug: 'beer ale lager stout cider kvass ipa пиво сидр квас эль',
  bellPepper: 'pepper перец',
  beverageBox: 'juice nectar compote kompot mors kissel сок нектар компот морс кисель',
  blueberries:
    'gooseberry mulberry cloudberry elderberry acai blueberry berry blackberry currant blackcurrant bilberry ягоды черника голубика смородина ежевика',
  bowlWithSpoon:
    'cheerios weetabix krispies labneh porridge oatmeal oat cereal granola muesli flakes cornflakes bran grits yogurt yoghurt skyr quark curd cottage_cheese sour_cream tvorog каша овсянка хлопья гранола мюсли йогурт творог сметана отруби',
  bread:
    'pumpernickel focaccia challah brioche sourdough bruschetta bread toast bun roll crouton crispbread cracker rusk breadcrumb cornbread crumpet хлеб тост булка булочка хлебцы крекер сухари гренки',
  broccoli: 'broccoli cauliflower asparagus artichoke брокколи спаржа',
  brownMushroom:
    'morel enoki portobello mushroom chanterelle porcini shiitake гриб шампиньоны лисички',
  burrito:
    'burrito wrap shawarma enchilada spring_roll egg_roll chimichanga буррито шаурма шаверма',
  butter: 'butter margarine ghee spread масло_сливочное сливочное_масло маргарин',
  candy:
    'turkish_delight churchkhela mochi skittles licorice marzipan meringue haribo candy sweets caramel toffee marshmallow gummy gum halva zefir pastila fudge marmalade nougat lollipop sugar sweetener конфета зефир пастила халва мармелад ирис сахар',
  carrot: 'turnip rutabaga squash pumpkin daikon carrot parsnip vegetable морковь овощи',
  cheeseWedge:
    'neufchatel tilsit colby monterey_jack muenster fontina cotija asiago edam maasdam gruyere burrata pecorino roquefort provolone queso gorgonzola manchego cheese cheddar mozzarella parmesan feta brie camembert gouda ricotta mascarpone halloumi paneer suluguni сыр брынза моцарелла сулугуни',
  cherries: 'cherry cranberry lingonberry pomegranate вишня черешня клюква брусника гранат',
  chocolateBar:
    'snickers twix kit_kat bounty mars chocolate bar brownie шоколад шоколадка батончик сырок',
  cocktailGlass:
    'bloody_mary screwdriver moscow_mule mai_tai paloma gimlet bellini caipirinha white_russian daiquiri colada negroni cosmopolitan cocktail martini margarita mojito spritz tonic коктейль мохито',
  coconut: 'coconut кокос',
  cookedRice:
    'bibimbap nasi onigiri farro spelt amaranth rice risotto buckwheat quinoa bulgur couscous barley millet semolina wheat рис гречка киноа булгур кускус перловка пшено крупа',
  cookie: 'biscotti ladyfingers cookie biscuit gingerbread shortbread печенье пряник',
  cooking:
    'english_breakfast irish_breakfast omelet omelette fried_egg scrambled_egg frittata shakshuka омлет яичница глазунья',
  crab: 'crab lobster crayfish краб омар раки',
  croissant: 'croissant pastry danish scone strudel круассан слойка ватрушка',
  cucumber: 'cucumber pickle zucchini gherkin огурец кабачок цукини',
  cupWithStraw:
    'mountain_dew pepsi fanta sprite seltzer slushie gatorade limeade red_bull monster soda cola coke lemonade drink shake milkshake smoothie kombucha кола газировка лимонад напиток энергетик смузи',
  cupcake: 'cupcake muffin кекс маффин пирожное',
  curryRice: 'aloo rajma keema saag curry masala korma biryani pilaf plov vindaloo карри плов',
  custard:
    'trifle brulee panna_cotta pudding custard flan mousse jelly dessert пудинг желе мусс десерт',
  cutOfMeat:
    'ribeye oxtail schnitzel bulgogi beef steak pork lamb veal meat venison chop mince liver brisket tenderloin sirloin loin tongue heart говядина свинина баранина телятина мясо стейк фарш печень отбивная',
  doughnut: 'doughnut donut churro пончик',
  droplet: 'water ice вода',
  dumpling:
    'buuz chuchvara xiaolongbao siu_mai har_gow bao jiaozi momo mandu dumpling pelmeni vareniki manti khinkali gyoza wonton pierogi empanada samosa samsa cheburek pirozhok pirozhki pasty пельмени вареники манты хинкали чебурек самса пирожок беляш',
  earOfCorn: 'corn sweetcorn polenta cornmeal кукуруза',
  egg: 'egg yolk яйцо желток',
  eggplant: 'eggplant aubergine баклажан',
  falafel: 'falafel meatball cutlet patty kofta meatloaf фалафель котлета тефтели фрикадельки',
  fish: 'burbot smelt capelin mullet mahi monkfish saury pangasius turbot flounder bream zander snapper grouper eel sturgeon whitefish fish salmon tuna cod trout herring mackerel sardine pollock tilapia haddock halibut anchovy sprat carp pike perch bass hake catfish caviar roe рыба лосось семга тунец треска форель сельдь скумбрия минтай горбуша шпроты икра',
  flatbread:
    'dosa injera arepa lahmacun flatbread pita lavash tortilla naan roti chapati paratha khachapuri quesadilla dough лаваш лепешка пита хачапури тесто',
  frenchFries:
    'pringles doritos tots fries chips crisps nachos wedges картофель_фри картошка_фри чипсы',
  garlic: 'garlic чеснок',
  glassOfMilk:
    'eggnog kumis gainer milk kefir cream buttermilk ryazhenka ayran creamer lassi protein_powder whey молоко кефир сливки ряженка айран протеин',
  grapes: 'grape raisin plum prune date fig виноград изюм слива чернослив финики инжир',
  greenSalad: 'caprese fattoush salad coleslaw slaw vinaigrette tabbouleh салат винегрет оливье',
  hamburger: 'burger hamburger cheeseburger whopper big_mac бургер гамбургер чизбургер воппер',
  herb: 'tarragon marjoram coriander ginger herb parsley dill basil cilantro mint thyme rosemary oregano sage chives зелень петрушка укроп базилик кинза мята',
  honeyPot: 'honey syrup jam preserves мед сироп варенье джем сгущенка',
  hotBeverage:
    'cold_brew cortado frappuccino affogato coffee latte cappuccino espresso americano mocha macchiato flat_white cocoa hot_chocolate кофе латте капучино эспрессо американо мокко раф какао',
  hotDog:
    'servelat mortadella banger hot_dog corn_dog sausage frankfurter salami pepperoni chorizo bologna bratwurst сосиска колбаса сарделька салями хот_дог',
  hotPepper: 'chili_pepper jalapeno paprika cayenne халапеньо',
  jar: 'tamari gochujang tkemali mirin chimichurri ponzu sriracha tzatziki horseradish wasabi harissa extract sauce ketchup mayonnaise mustard dressing paste salsa pesto gravy dip vinegar chutney pate соус кетчуп майонез горчица уксус паштет аджика',
  kiwiFruit: 'kiwi киви',
  leafyGreen:
    'sorrel watercress endive radicchio fennel okra nori lettuce cabbage spinach kale arugula greens celery sauerkraut kimchi sprout seaweed chard leek choy капуста шпинат руккола сельдерей голубцы cabbage_roll',
  lemon: 'lemon lime лимон лайм',
  mango: 'guava lychee mango papaya манго',
  meatOnBone: 'rib kebab shashlik skewer shank ребра шашлык кебаб',
  melon: 'melon cantaloupe honeydew дыня',
  olive: 'olive oil оливки маслины масло',
  onion: 'onion shallot scallion лук',
  oyster: 'oyster mussel clam scallop устрицы мидии',
  pancakes:
    'pancake crepe blini syrniki fritter oladyi draniki блины блинчики оладьи сырники драники',
  peaPod: 'pea edamame green_bean горох горошек',
  peach: 'peach apricot nectarine persimmon персик абрикос нектарин хурма курага',
  peanuts:
    'chestnut nut peanut almond walnut cashew hazelnut pistachio pecan seed flaxseed tahini peanut_butter almond_butter trail_mix орехи арахис миндаль фундук кешью фисташки семечки семена',
  pear: 'pear quince груша',
  pie: 'pie tart quiche crumble cobbler пирог шарлотка',
  pineapple: 'pineapple ананас',
  pizza: 'pizza calzone пицца',
  popcorn: 'popcorn попкорн',
  potOfFood:
    'minestrone gazpacho tom_yum shurpa jjigae soup stew borscht broth stock chowder chili goulash shchi solyanka okroshka ukha gumbo tagine суп борщ щи солянка окрошка уха бульон рагу гуляш харчо рассольник',
  potato: 'potato hash_browns yam cassava картофель картошка пюре батат',
  poultryLeg:
    'hen quail pheasant mcnuggets karaage yakitori chicken turkey duck goose wing drumstick nugget rabbit курица куриная индейка утка крылья наггетсы грудка',
  pretzel: 'pretzel крендель',
  redApple: 'apple applesauce яблоко',
  salt: 'anise cardamom cloves fenugreek saffron sumac salt spice seasoning powder black_pepper cinnamon cumin turmeric nutmeg yeast соль специи приправа корица',
  sandwich:
    'sloppy_joe croque gyro cheesesteak banh_mi mcmuffin sandwich sub panini toastie blt бутерброд сэндвич',
  shallowPanOfFood:
    'moussaka ratatouille paella casserole stir_fry bake gratin stroganoff jambalaya fajita запеканка жаркое бефстроганов',
  sheafOfRice: 'flour starch мука крахмал',
  shortcake: 'cake cheesecake tiramisu eclair baklava торт чизкейк тирамису эклер',
  shrimp: 'shrimp prawn seafood squid calamari octopus креветки кальмар морепродукты',
  softIceCream: 'mcflurry sherbet ice_cream gelato sorbet sundae popsicle мороженое пломбир эскимо',
  spaghetti:
    'vermicelli tortellini pasta spaghetti macaroni lasagna lasagne carbonara penne fettuccine ravioli gnocchi mac паста макароны спагетти лазанья',
  steamingBowl: 'noodle ramen pho udon soba mein pad_thai lagman лапша рамен лагман',
  strawberry: 'strawberry raspberry fruit клубника малина фрукты',
  sushi: 'sushi sashimi maki nigiri california_roll philadelphia_roll poke суши роллы',
  taco: 'taco tostada тако',
  tangerine: 'orange tangerine mandarin clementine grapefruit pomelo апельсин мандарин грейпфрут',
  teacupWithoutHandle: 'tea matcha chai чай',
  tomato: 'tomato beet beetroot radish помидор томат свекла редис',
  tumblerGlass:
    'sake spirits amaretto vodka whiskey whisky rum gin brandy cognac tequila liqueur водка виски ром джин коньяк ликер',
  waffle: 'waffle wafer вафли',
  watermelon: 'watermelon арбуз',
  wineGlass: 'sherry mead wine champagne prosecco sangria вино шампанское',
};
