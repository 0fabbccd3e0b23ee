import { createConfig } from '@gluestack-style/react';
import { gluestackUIConfig } from '@gluestack-ui/config';
import { colors, radii, space } from './tokens';

/** Only our tokens, so that no stock colour can reach a screen. */
export const gluestackConfig = createConfig({
  aliases: gluestackUIConfig.aliases,
  tokens: { colors, space, radii },
});
