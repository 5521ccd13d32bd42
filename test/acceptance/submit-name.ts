import { typeText } from '../harness/operate-controls';
import { pressButton } from '../harness/render-app';

export async function submitName(name: string) {
  await typeText('Name', name);
  await pressButton('Save');
}
