# The foods of the covers. A surface is a texture and its colors. A piece or garnish is a form, its
# radius when scattered on a plate of radius 46, and its colors.
surfaces:
  broth: liquid eec25e
  red-broth: liquid d4582a
  amber-broth: liquid dd9a3c
  brown-broth: liquid a9773f
  green-broth: liquid a9b653
  beet-broth: liquid a81e42
  cold-beet: liquid ee7fae
  milk: liquid fbf5e6
  chowder: liquid f6e3ae
  kissel: liquid d8344e
  cocoa: liquid 8b5a43
  tomato-sauce: puree cf3f24
  cream-sauce: puree f3e3c0
  gravy: puree 96552a
  mushroom-sauce: puree cdb08a
  curry: puree e5a325
  red-curry: puree e0702a
  pumpkin-puree: puree f39a26
  pea-puree: puree e3c455
  green-puree: puree 8fbd4c
  pale-green-puree: puree c3d27c
  yogurt: puree fdfaf2
  hummus: puree e5c88f
  berry-cream: puree b98ad0
  smoothie: puree d9588f
  pink-smoothie: puree f5a9bb
  mash: mash f8e3a1
  polenta: mash f7cf4e
  guacamole: mash a5c455
  browned-mash: mash f3d588 c98634
  melted-cheese: melted f7cf62 d98a2b
  tomato-cheese: melted d24a28 fbe9b4 f6d374
  omelette: melted fbd957 f0b83a
  baked-curd: melted f6dc9c d99a48
  oatmeal: porridge e9d3a6
  baked-oats: porridge cf9c58
  chocolate-oatmeal: porridge 7d4c33
  semolina: porridge fbf2dc
  rice-pudding: porridge f4ead2 ffffff
  millet-porridge: porridge f5cd5a
  mixed-porridge: porridge f7e3a0 ffffff
  pumpkin-porridge: porridge f4ab3c
  dal: porridge eaa934
  lentil-stew: porridge 9a5a2c
  rice: grains f3ead0 ffffff fdf8ea
  yellow-rice: grains f5c53c
  plov: grains e6a845
  red-rice: grains e2763a
  fried-rice: grains dfbb78
  bulgur: grains d9ab5e
  barley: grains dcc394
  granola: grains c98e45
  buckwheat: beads a06e44
  dark-buckwheat: beads 70442c
  couscous: porridge f0d27e
  quinoa: porridge e2cc9c fff6dd b98a55
  lentils: beads 857340
  lentil-rice: grains e3d0a6 7a6238
  mince: crumbs 84492b
  ragu: crumbs b03f20 7d3a20
  scramble: crumbs fbd650
  tvorog: crumbs fbf6e8
  popcorn: crumbs fdf2d0 fffdf4 f3cf70
  penne: tubes f5d27a
  red-penne: tubes e8763c
  green-penne: tubes b4c45c
  creamy-penne: tubes f8e7b8
  cheese-penne: tubes f8bd3c
  spaghetti: noodles f5d27a
  red-spaghetti: noodles e87a3e
  rice-noodles: noodles f5ecd6
  soy-noodles: noodles cf9650
  slaw: shreds dcebae f39a36
  braised-cabbage: shreds d98f3e
  sauerkraut: shreds ebdc9c
  grated-beet: shreds a8245c
  grated-carrot: shreds f28a24 f9dd9a
  fried-onion: shreds b06a28
  lettuce: leaves 86c24e
  spinach-bed: leaves 469440
pieces:
  chicken: chunk 6.4 d99c52 f1cd92
  boiled-chicken: chunk 6 e8cfa4 f9ecd2
  glazed-chicken: chunk 6.6 c9501e e8823a
  beef: chunk 6.2 69361f 8f5335
  pork: chunk 6.4 a96638 cf9464
  liver: chunk 6.2 55291f 7a4134
  salmon: chunk 6.2 ee7c50 fba57c
  fish: chunk 6.2 e9dfca fffaf0
  tuna: chunk 5.4 cf9f88 e8c4ae
  egg: chunk 4.6 f6c93c fde488
  bacon: chunk 4.4 a5382a dc8466
  walnut: chunk 4.4 9c6535 c9975e
  dumpling-piece: chunk 6.4 f0dfb4 fdf5de
  nugget: patty 6 cf8a2e e9ad48 b56f20
  potato: cube 6 ecc866 fae6a2
  fried-potato: cube 6.4 cf8c2c f5cf6c
  pumpkin: cube 6.2 e67e1c fba63c
  sweet-potato: cube 6.4 c4561c f08a3c
  beet: cube 5.4 741238 a82456
  feta: cube 5.2 ece6d6 ffffff
  tofu: cube 6.2 d59a48 f5d898
  ham: cube 4.8 dc8484 f5b0aa
  crouton: cube 5 bf8238 e9bd74
  eggplant: cube 6 4b2650 b9925a
  diced-tomato: cube 4.4 d0301f f05a40
  diced-cucumber: cube 4.4 4f9a3c cfe8a4
  diced-carrot: cube 4.1 e8701a fa9638
  pickle: cube 4.2 5f7a2a a3b45a
  apricot: cube 4.4 e8841a fbaa3c
  diced-apple: cube 4.8 d9503c f8e6ac
  carrot: slice 4.8 e56a14 f78c2a fbab54
  cucumber: slice 6.6 3a8434 d9efb2 a9cf7e
  zucchini: slice 6.6 3f7a30 eee6a0 cfb964
  eggplant-slice: slice 7 43214a dfc48a a67c44
  tomato: slice 7 d42c1c ef5238 fbc06a
  banana: slice 6.2 ecd388 fcf1c4 cfae6a
  radish: slice 5.4 dc2f5c fffafa f5e2e6
  sausage: slice 5.4 8c2f1e c9644a e8a58c
  lemon-slice: slice 7 f3c81c fcee8e fffbe0
  potato-slice: slice 7.4 cf8e30 f6d984 f0c868
  pickle-slice: slice 5.4 55702a b0bd66 dfe2a4
  pea: ball 2.4 68b636
  corn: ball 2.2 fbcf2c
  chickpea: ball 3 e3b262
  roasted-chickpea: ball 3.2 cf8434
  blueberry: ball 3.3 47509c
  cherry-tomato: ball 5 e53724
  raisin: bean 2.6 5c2a2a
  kidney-bean: bean 3.8 7f2226
  white-bean: bean 3.7 f6e9cc
  baked-bean: bean 3.6 ea8a48
  almond: bean 4.2 b9763c
  cashew: bean 4.2 efd7a4
  meatball: ball 7.6 96552e
  pale-meatball: ball 7.4 d6a870
  new-potato: ball 8 f5d880
  truffle: patty 7 4a2a1c 633a26 d9c08c
  olive: ring 3.6 2f2a30
  red-onion: thinRing 5.6 96357e f0d5ea
  onion: thinRing 5 d9a24e f8e6b8
  pepper: strip 7 e2311f
  yellow-pepper: strip 7 f8bd1e
  green-bean: strip 8 4f9e36
  cabbage: strip 6.4 e6e6a8
  beet-strip: strip 6 741238
  carrot-strip: strip 6.6 f5821f
  noodle: strip 7 fae3a2
  beef-strip: strip 7.6 6d3820
  lemon: wedge 7 f3c81c fcee8e fffbe0
  lime: wedge 7 4f9e2c bfe07a eef8cc
  orange: wedge 7.4 f07f14 fca838 fed696
  apple: wedge 7.4 d8362c fbefc4 fbefc4
  pear: wedge 7.4 b3bd44 fbf3d0 fbf3d0
  avocado: wedge 7.8 3f7a2c c3dc72 c3dc72
  potato-wedge: wedge 9 a9641f f3c55e e3a63e
  sweet-wedge: wedge 9 8c3c1c f08a34 dc7024
  broccoli: floret 7.4 34822f a5cf6c 58a844
  cauliflower: floret 7.4 f3e6c4 e4dcae fffaea
  golden-cauliflower: floret 7.6 ecb63c f3d884 b9721e
  mushroom: mushroom 6.2 7a4e2e d6b78c
  spinach: leaf 6.2 2f7d34 6bb35a
  basil: leaf 5.6 3c9a3a 8fd070
  strawberry: berry 6.2 e02a3a fba3a0
  shrimp: shrimp 8 f4764c ffd9c2
  boiled-egg: eggHalf 8 fffdf6 f9bd28
  deviled-egg: eggHalf 8 fffdf6 f0a030
  fried-egg: friedEgg 9 fffdf6 fbab1c
  mozzarella: dollop 6 fffdf4
  sour-cream: dollop 6 ffffff
  peanut-butter: dollop 6 c4853c
  butter: cube 5 f6d452 fdeb94
  ketchup: dollop 6 cf2a1c
  cream-swirl: drizzle 9 fffaf0
  honey: drizzle 9 e39a16
  oil: drizzle 9 c9b02c
  cuts: cuts 9 8a5220
  syrnik: patty 9 f6dc9c d98f34 b96c20
  pancake: patty 9 f2cf84 cf8a38 dfa552
  oat-fritter: patty 9 d9b070 b3772f efdcae
  draniki: patty 9 b9701f eab544 a85e18
  green-fritter: patty 9 c9a444 a9a83c 3f7a2c
  cutlet: patty 9 96562c 733c1e a86a3a
  chicken-cutlet: patty 9 e5b96e c98534 4f8a34
  fish-cake: patty 9 e9b252 d48c2c f5d488
  salmon-cake: patty 9 f0a874 d97a38 5f9e3a
  lentil-cutlet: patty 9 e3963c bd5f1e f5b864
  liver-cake: patty 9 7a4630 562c1e 8f5a40
  cookie: patty 9 cf9f5c dfb878 4a2616
  muffin: patty 9 a9652a d99a48 8a4c1c
  egg-muffin: patty 9 dfa030 fbd957 d8382a
  pie: patty 9 c47a2c e9b456 d4923a
  tortilla-pie: patty 9 d9962e f8d25c dfa63c
  cheese-pie: patty 9 dca250 fbe290 d48a2c
  pizza: patty 9 e6b468 d43e22 b92e18
  stuffed-pepper: patty 9 d92c1c b9763c fbf0d8
  baked-apple: patty 9 c4402a e9bd6c 5c2a2a
  avocado-cake: patty 9 f0e4c6 a5c455 e53724
  cucumber-bite: patty 9 4f9a3c ecd2bc 3f8a34
  bruschetta: patty 9 d9a458 dc3c26 4aa03c
  baked-pear: eggHalf 9 e9c468 8f5a2c
  toast: toast 9 a4662c e9c488 cf9f5c
  french-toast: toast 9 96531c eab040 c47a24
  avocado-toast: toast 9 a4662c a5c455 7fa43c
  peanut-toast: toast 9 8f5624 c98c44 b0742f
  rye-toast: toast 9 55341f fbf6e8 4f9a3c
  rye-bread: toast 9 4a2c1a 82583a 63402a
  crepe: triangle 9 f6d484 e9b95c d4923a
  quesadilla: triangle 9 f1d9a0 8f2f26 c4853a
  cheese-quesadilla: triangle 9 f1d9a0 f6b628 c4853a
  toastie: triangle 9 dfa554 ee9a94 a9641f
  tuna-sandwich: triangle 9 d9b070 dcb4a0 b98a4c
  egg-sandwich: triangle 9 ecd2a0 8fc44c d9b878
  pita: triangle 9 f0d8a4 e2c080 d0a460
  chip: triangle 8 f6c648 e9ac30 d48f24
  folded-omelette: taco 9 fbd548 3f8a38 ffffff
  oat-crepe: taco 9 d9a85c f8cf52 e53724
  bean-taco: taco 9 f3ce6a 7f2226 e53724
  mushroom-taco: taco 9 f3ce6a 6f4628 c3dc72
  fish-taco: taco 9 f3ce6a fff6e4 a8458e
  meat-taco: taco 9 f3ce6a 9a4c24 f8bd1e
  falafel-pita: taco 9 eed6a6 7a5424 e53724
  varenik: dumpling 9 f8ecca
  burger: burger 9 e09c42 96603a e53724
  bean-burger: burger 9 cf8c3c 63262a b4d064
  sloppy-joe: burger 9 e6a850 a8381c a8381c
  salmon-fillet: fillet 9 dc6638 f6925e fdd2b0
  glazed-salmon: fillet 9 8f3c18 c4622a eba064
  white-fillet: fillet 9 e0cba0 fdf6e4 dfd0b0
  mackerel: fillet 9 56697a a9b8c2 2f3d4c
  steak: fillet 9 5c2c1a 8a4a2c 381a0e
  chicken-fillet: fillet 9 bd7424 e6a844 8f4e16
  schnitzel: fillet 9 bf7a24 e5a840 d3912f
  gratin-fillet: fillet 9 c9502a f9d468 d98a2b
  meatloaf: fillet 9 b3321c 96603e 7a482c
  parcel: fillet 9 dfb46c f3d9a0 b9772e
  oat-bar: fillet 9 a8702f d3a260 6a3426
  smoked-salmon: fillet 9 ee6a3c fb8c5a fed2b4
  wiener: stick 9 bf5a38 de8460 a84628
  grilled-sausage: stick 9 7c2c18 a84c2a 4f1c0e
  fish-finger: stick 9 cf8424 eeb040 b96c1c
  bacon-rasher: stick 9 9a2f22 c9543c f5cdb0
  kofta: stick 9 63321c 87502e 3f7a2c
  cabbage-roll: stick 9 c98a48 e9c684 cf4a24
  zucchini-boat: stick 9 3f7a30 f3c458 c4401f
  enchilada: stick 9 dfb46c f8dc84 cf3f24
  carrot-stick: stick 9 e8701a fa9638 fa9638
  pepper-stick: stick 9 cf2a1a ee4c34 ee4c34
  rye-stick: stick 9 4f2f1a 7d5332 6fae48
  zraza: stick 9 d99a3c f3cd6c b9701f
  burrito: wrap 9 f1dcaa f8cf48 7f2226
  chicken-wrap: wrap 9 ecd09a e3b070 e53724
  veggie-wrap: wrap 9 e9dfae d9bd80 f5821f
  chicken-skewer: skewer 9 dc9c4c e2311f 96357e
  cheese-skewer: skewer 9 f9d558 d8362c 9cc44a
garnishes:
  dill: sprig 3.6 35862f
  parsley: leaf 2.6 35902f 35902f
  scallion: ring 1.9 55ad3a
  sesame: fleck 1.2 fff6dc
  seeds: fleck 2 6b8438
  sunflower-seeds: fleck 1.8 cdbb94
  chia: fleck 0.9 33302e
  paprika: fleck 1.1 bf2f16
  cinnamon: fleck 1.1 8a4a1e
  parmesan: fleck 2 fff3c4
  grated-cheese: sprig 3.4 f9c73c
