import { upperFirst } from "es-toolkit";

import { isCapitalized, joinTokens, type Token } from "../text/token";
import { NAME_PARTICLES } from "../vocabulary/nameWords";

/** Capitalizes a name that was transcribed in lowercase. */
export function formatName(nameTokens: readonly Token[]): string {
  if (nameTokens.some(isCapitalized)) return joinTokens(nameTokens);
  return joinTokens(
    nameTokens.map((token, index) => {
      const isInnerParticle = NAME_PARTICLES.has(token.word) && index > 0 && index < nameTokens.length - 1;
      const text = upperFirst(token.text).replace(/^[OD]'./u, (prefix) => prefix.toUpperCase());
      return isInnerParticle ? token : { ...token, text };
    }),
  );
}
