import { appendCheckDigit } from '@tarelka/core/food/barcode/barcode';
import { saveSampleLabel } from '@tarelka/dev-server/sampleLabels';
import { createSampleContext, saveSamplePlan } from '@tarelka/dev-server/samplePlans';
import { SAMPLE_PRODUCTS, seedProducts } from '@tarelka/dev-server/seed/seedProducts';
import { saveProducts } from '@tarelka/server/modules/food/products/repository';
import { MONDAY } from '../cooking/planningSupport';
import { getButton, getField, getVisibleText } from '../support/actions';
import { defineScreenTour } from '../support/screenAudit';

let tourCount = 0;

defineScreenTour('products', async ({ server, openApp, t, auditScreen }) => {
  const [user, author] = await Promise.all([server.createUser(), server.createUser()]);
  // The variants share a server, where a second offer of one barcode would confirm it.
  const sharedBarcode = appendCheckDigit(String(952_000_000_100 + tourCount++));
  await seedProducts(server.context.database);
  await saveProducts(server.context.database, [
    {
      ...SAMPLE_PRODUCTS.granola,
      id: 'product:20000059',
      barcode: '20000059',
      units: [{ key: 'package', grams: 700 }],
    },
  ]);
  await saveSamplePlan(user, MONDAY, createSampleContext({ avoid: [{ preset: 'peanuts' }] }));
  await saveSampleLabel(author, sharedBarcode);

  const page = await openApp({ user, path: '/add-food' });
  await getButton(page, t('products:restaurants.title')).click();
  await getButton(page, /Otto/).waitFor();
  await auditScreen(page, 'restaurants');
  await getButton(page, /Otto/).click();
  await getVisibleText(page, 'House Slaw').waitFor();
  await auditScreen(page, 'menu');
  await getVisibleText(page, 'House Slaw').click();
  await auditScreen(page, 'menu-item');

  const searchPage = await openApp({ user, path: '/add-food' });
  await getField(searchPage, t('addFood:search')).fill('polyanka');
  await getVisibleText(searchPage, /^(Honey granola|Гранола с мёдом) /).click();
  await getVisibleText(searchPage, /what you avoid: peanuts|не едите: арахис/).waitFor();
  await auditScreen(searchPage, 'avoided');

  const scanPage = await openApp({ user, path: '/add-food?tab=barcode' });
  await getField(scanPage, t('barcode:code.label')).fill(sharedBarcode);
  await getButton(scanPage, t('barcode:code.submit')).click();
  await getVisibleText(scanPage, t('products:warnings.unconfirmed')).waitFor();
  await auditScreen(scanPage, 'unconfirmed');
  await getButton(scanPage, t('products:report.open')).click();
  await getField(scanPage, t('products:report.note')).fill('450 kcal');
  await auditScreen(scanPage, 'report');
  await getButton(scanPage, t('products:report.send')).click();
  await getVisibleText(scanPage, t('products:report.sent')).waitFor();
  await getButton(scanPage, t('barcode:product.correct')).click();
  await getVisibleText(scanPage, t('products:offer.title')).click();
  await auditScreen(scanPage, 'offer');
});
