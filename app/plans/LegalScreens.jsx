import AppText from "@/src/components/AppText";
import Card from "@/src/components/Card";
import ScrollBody from "@/src/components/ScrollBody";
import StackScreen from "@/src/components/StackScreen";

import { PRIVACY_SECTIONS, TERMS_SECTIONS } from "./legalTexts";

export function TermsScreen() {
  return <LegalScreen title="Terms of use" sections={TERMS_SECTIONS} />;
}

export function PrivacyScreen() {
  return <LegalScreen title="Privacy policy" sections={PRIVACY_SECTIONS} />;
}

function LegalScreen({ title, sections }) {
  return (
    <StackScreen title={title}>
      <ScrollBody>
        {sections.map((section) => (
          <Card key={section.title}>
            <AppText variant="section" role="heading">
              {section.title}
            </AppText>
            <AppText color="secondaryText">{section.text}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
