import GroupCaption from "@/src/components/GroupCaption";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import RowGroup from "@/src/components/RowGroup";
import ScrollBody from "@/src/components/ScrollBody";
import { useAdapters } from "@/src/contexts/AdaptersContext";
import { useProfile } from "@/src/hooks/useProfile";

import BackupMenu from "../backup/BackupMenu";
import TabScreen from "../navigation/TabScreen";
import PlanMenu from "../plans/PlanMenu";
import PersonalRecordsMenu from "./PersonalRecordsMenu";
import ProfileCard from "./ProfileCard";
import SettingsMenu from "./SettingsMenu";

export default function MeScreen({ navigation }) {
  const { appVersion } = useAdapters();
  const profileQuery = useProfile();
  return (
    <TabScreen title="Me">
      <QueryContent query={profileQuery}>
        {(profile) => (
          <ScrollBody>
            <ProfileCard profile={profile} />
            <PersonalRecordsMenu />
            <SettingsMenu />
            <PlanMenu />
            <BackupMenu />
            <GroupCaption title="App" />
            <RowGroup>
              <ListRow
                icon="information-circle-outline"
                title="About Bedplate"
                subtitle={`Version ${appVersion}, terms and privacy`}
                onPress={() => navigation.navigate("About")}
              />
            </RowGroup>
          </ScrollBody>
        )}
      </QueryContent>
    </TabScreen>
  );
}
