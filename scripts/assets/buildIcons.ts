/** Draws the app icons and splash images of both platforms. Run with `npm run build:icons`. */
import { writeAndroidIcons } from './icons/writeAndroidIcons';
import { writeIosIcons } from './icons/writeIosIcons';

async function main(): Promise<void> {
  await writeAndroidIcons();
  await writeIosIcons();
  console.log('Wrote the icons and splash images to android/ and ios/');
}

main();
