import sharp from 'sharp';
import { createModelClient } from '../modules/account/ai/services';
import { checkModel } from '../modules/shell/modelCheck/checkModel';
import { runEntryPoint } from '../runEntryPoint';
import { StartupError } from '../settings';

const PHOTO_EDGE_PIXELS = 1280;
const FRIED_EGG_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960">
  <rect width="1280" height="960" fill="#8a5a34"/><circle cx="640" cy="480" r="420" fill="#9db8d2"/>
  <ellipse cx="640" cy="480" rx="230" ry="190" fill="#fffdf5"/><circle cx="610" cy="460" r="75" fill="#f9ae1a"/>
</svg>`;

await runEntryPoint(async () => {
  const model = createModelClient(process.env);
  if (!model) throw new StartupError('Set AI_BASE_URL and AI_MODEL in .env (see docs/ai.md)');
  const bytes = await sharp(process.argv[2] ?? Buffer.from(FRIED_EGG_SVG))
    .rotate()
    .resize(PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(({ message }: Error) => {
      throw new StartupError(`${message}\nUsage: npm run ai:check -- [PHOTO_FILE]`);
    });
  if (!(await checkModel(model, { mimeType: 'image/jpeg', bytes }, console.log)))
    process.exitCode = 1;
});
