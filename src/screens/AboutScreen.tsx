import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { DetailHeader } from '../components/DetailHeader';
import { ScreenFrame } from '../components/ScreenFrame';
import { ScrollingBody } from '../components/ScrollingBody';
import { AppIdentity } from '../components/tools/AppIdentity';
import { CreditRow } from '../components/tools/CreditRow';
import { Note } from '../components/tools/Note';
import { DISCLAIMER } from '../constants/wording';
import { credits } from '../data/credits';

export function AboutScreen() {
  return (
    <ScreenFrame>
      <DetailHeader title="About" />
      <ScrollingBody>
        <AppIdentity />
        <Card title="Disclaimer">
          <AppText variant="small" weight="bold">
            {DISCLAIMER}
          </AppText>
          <AppText variant="small" colour="secondary">
            The daily reference and BMI are general figures for healthy adults.
            For advice on your own diet, ask a doctor or dietitian.
          </AppText>
        </Card>
        <Card title="Where the data comes from">
          <Note icon="library-outline" title="Foods and nutrients">
            The US Department of Agriculture (USDA): FoodData Central, SR Legacy
            release of April 2018, in the public domain. USDA does not endorse
            this app.
          </Note>
          <Note icon="pricetag-outline" title="Everyday foods">
            Their plain names, usual servings, and diet, ready-to-eat and
            pregnancy marks are model-labelled: an AI model chose them, not USDA
            or a dietitian. Check the packet where it matters.
          </Note>
          <Note icon="restaurant-outline" title="Recipes and meals">
            The recipes, the plan and the example days are model-written and not
            kitchen-tested. Their nutrients are worked out from USDA’s figures.
          </Note>
        </Card>
        <Card title="What leaves your phone">
          <Note icon="cloud-outline" title="Only a request to USDA">
            When you open a food, the app asks USDA for its full nutrition. USDA
            sees which food it is and, like any website, your internet address.
          </Note>
          <Note icon="lock-closed-outline" title="No account, no tracking">
            Your searches, lists, calculations, choices, height and weight are
            never sent. Your phone’s own backup may include what you save.
          </Note>
        </Card>
        <Card title="Credits and licences">
          {credits.map(credit => (
            <CreditRow key={credit.work} {...credit} />
          ))}
        </Card>
      </ScrollingBody>
    </ScreenFrame>
  );
}
