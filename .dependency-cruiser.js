const TEST_FILES = '\\.test\\.tsx?$|/test/';
const APP_SOURCE = '^apps/mobile/src/';

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  'app|widgets',
  'components',
  'hooks',
  'stores',
  'services',
  'repositories',
  'db',
  'constants|i18n',
];

/** An area may import only the areas before it. */
const AREAS = [
  'platform',
  'food',
  'account',
  'diary',
  'cooking',
  'health',
  'community',
  'userData',
  'shell',
];
const AREA_PARENTS =
  '^(?:packages/core/src|apps/server/src/modules|apps/mobile/src/(?:components|hooks|stores|services|repositories))/';

/** Files outside the area directories that belong to the first and the last area. */
const EXTRA_AREA_PATHS = {
  platform: [
    `${APP_SOURCE}(?:components/ui|db)/`,
    '^apps/server/src/(?:database/|http/|paths|serverModule|settings)',
  ],
  shell: ['^apps/server/src/(?:commands/|buildServer|main|services)'],
};

function listAreaPaths(area) {
  return [`${AREA_PARENTS}${area}/`, ...(EXTRA_AREA_PATHS[area] ?? [])];
}

function forbidImports(name, fromPath, to) {
  return { name, severity: 'error', from: { path: fromPath, pathNot: TEST_FILES }, to };
}

export default {
  forbidden: [
    forbidImports('no-cycles', '^', { circular: true }),
    ...AREAS.slice(0, -1).map((area, index) =>
      forbidImports(`no-later-area-in-${area}`, listAreaPaths(area), {
        path: AREAS.slice(index + 1).flatMap(listAreaPaths),
      }),
    ),
    forbidImports('no-file-outside-a-subject', '^', {
      path: AREA_PARENTS,
      pathNot: [`${AREA_PARENTS}(?:${AREAS.join('|')})/[^/]+/`, ...EXTRA_AREA_PATHS.platform],
    }),
    forbidImports('no-dev-in-product', '^(apps|packages)/', {
      path: '^(dev|e2e|benchmarks)/|^(apps|packages)/[^/]+/test/',
    }),
    forbidImports('no-apps-in-packages', '^packages/', { path: '^apps/' }),
    forbidImports('no-imports-between-apps', '^apps/([^/]+)/', {
      path: '^apps/',
      pathNot: '^apps/$1/',
    }),
    forbidImports('no-catalog-in-core', '^packages/core/', { path: '^packages/catalog/' }),
    forbidImports('no-io-in-core', '^packages/core/', { dependencyTypes: ['core'] }),
    forbidImports('no-sql-in-screens', `${APP_SOURCE}(app|components|hooks)/`, {
      path: `${APP_SOURCE}(repositories|db)/`,
      dependencyTypesNot: ['type-only'],
    }),
    ...APP_LAYERS.slice(1).map((layer, index) =>
      forbidImports(`no-upward-imports-${index + 1}`, `${APP_SOURCE}(${layer})/`, {
        path: `${APP_SOURCE}(${APP_LAYERS.slice(0, index + 1).join('|')})/`,
      }),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|packages|dev)/[^/]+/(dist|generated|\\.expo|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
