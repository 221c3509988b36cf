import type { Drawer } from '../canvas/svg';
import { drawBeefBroccoliStirFry } from './beefBroccoliStirFry';
import { drawBlackBeanEggTacos } from './blackBeanEggTacos';
import { drawChickenSouvlakiPitta } from './chickenSouvlakiPitta';
import { drawChickenTikka } from './chickenTikka';
import { drawCodChickpeaStew } from './codChickpeaStew';
import { drawCottageCheesePancakes } from './cottageCheesePancakes';
import { drawCottageCheeseToast } from './cottageCheeseToast';
import { drawDevilledEggs } from './devilledEggs';
import { drawEdamameSobaBowl } from './edamameSobaBowl';
import { drawLemonChickenQuinoa } from './lemonChickenQuinoa';
import { drawLentilFetaSalad } from './lentilFetaSalad';
import { drawPeanutOvernightOats } from './peanutOvernightOats';
import { drawPeanutTempehStirFry } from './peanutTempehStirFry';
import { drawRedLentilDal } from './redLentilDal';
import { drawRoastedChickpeas } from './roastedChickpeas';
import { drawSalmonAsparagus } from './salmonAsparagus';
import { drawShrimpFriedRice } from './shrimpFriedRice';
import { drawSpinachFetaOmelette } from './spinachFetaOmelette';
import { drawThreeBeanChilli } from './threeBeanChilli';
import { drawTofuScramble } from './tofuScramble';
import { drawTunaWhiteBeanSalad } from './tunaWhiteBeanSalad';
import { drawTurkeyLettuceCups } from './turkeyLettuceCups';
import { drawTurkeyMeatballSpaghetti } from './turkeyMeatballSpaghetti';
import { drawYogurtBerryBowl } from './yogurtBerryBowl';

/** Keyed by the `imageAsset` of each recipe in the cookbook. */
export const dishDrawers: Record<string, Drawer> = {
  'beef-broccoli-stir-fry': drawBeefBroccoliStirFry,
  'black-bean-egg-tacos': drawBlackBeanEggTacos,
  'chicken-souvlaki-pitta': drawChickenSouvlakiPitta,
  'chicken-tikka': drawChickenTikka,
  'cod-chickpea-stew': drawCodChickpeaStew,
  'cottage-cheese-pancakes': drawCottageCheesePancakes,
  'cottage-cheese-toast': drawCottageCheeseToast,
  'devilled-eggs': drawDevilledEggs,
  'edamame-soba-bowl': drawEdamameSobaBowl,
  'lemon-chicken-quinoa': drawLemonChickenQuinoa,
  'lentil-feta-salad': drawLentilFetaSalad,
  'peanut-overnight-oats': drawPeanutOvernightOats,
  'peanut-tempeh-stir-fry': drawPeanutTempehStirFry,
  'red-lentil-dal': drawRedLentilDal,
  'roasted-chickpeas': drawRoastedChickpeas,
  'salmon-asparagus': drawSalmonAsparagus,
  'shrimp-fried-rice': drawShrimpFriedRice,
  'spinach-feta-omelette': drawSpinachFetaOmelette,
  'three-bean-chilli': drawThreeBeanChilli,
  'tofu-scramble': drawTofuScramble,
  'tuna-white-bean-salad': drawTunaWhiteBeanSalad,
  'turkey-lettuce-cups': drawTurkeyLettuceCups,
  'turkey-meatball-spaghetti': drawTurkeyMeatballSpaghetti,
  'yogurt-berry-bowl': drawYogurtBerryBowl,
};
