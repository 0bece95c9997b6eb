import interLatin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';

/** Metro does not resolve `url()` in style sheets, so the font is registered from here. */
export async function loadInterFont(): Promise<void> {
  const source = `url("${Asset.fromModule(interLatin).uri}")`;
  document.fonts.add(await new FontFace('Inter', source, { weight: '100 900' }).load());
}
