import type { Appearance, ColorScheme } from '../../src/services/device';

export class FakeAppearance implements Appearance {
  theme?: { colorScheme: ColorScheme; backgroundColor: string };

  async applyTheme(colorScheme: ColorScheme, backgroundColor: string): Promise<void> {
    this.theme = { colorScheme, backgroundColor };
  }
}
