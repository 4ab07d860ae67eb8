import 'tsx/esm';

await import('@tarelka/server/modules/food/labels/label.worker');
