import { useNavigation } from "@react-navigation/native";

import AppText from "@/src/components/AppText";
import CardList from "@/src/components/CardList";
import EmptyState from "@/src/components/EmptyState";
import PickerBox from "@/src/components/fields/PickerBox";
import ListRow from "@/src/components/ListRow";
import QueryContent from "@/src/components/QueryContent";
import StackScreen from "@/src/components/StackScreen";
import {
  useDefaultReminderDays,
  useReminderProblem,
  useReminders,
  useSetDefaultReminderDays,
} from "@/src/hooks/useReminders";
import { useSheets } from "@/src/hooks/useSheets";
import {
  describeDelivery,
  describeLeadTime,
  PENDING_REMINDER_LIMIT,
  REMINDER_TIME,
} from "@/src/lib/reminderPlan";

import { useOpenTab } from "../navigation/useOpenTab";
import { buildCountedSection } from "./buildCountedSection";
import ReminderBanner from "./ReminderBanner";

const LEAD_TIME_LABEL = "Default lead time";
const LEAD_TIME_OPTIONS = [7, 14, 30, 60, 90, 180, 365].map((dayCount) => ({
  value: dayCount,
  label: describeLeadTime(dayCount),
}));
const TIME_ZONE_NOTE = `Reminders arrive at ${REMINDER_TIME} phone time. After a time zone change, open Bedplate to move them.`;
const LIMIT_NOTE = `The phone holds the next ${PENDING_REMINDER_LIMIT}; later ones are added when you open Bedplate.`;

export default function ReminderSettingsScreen() {
  const remindersQuery = useReminders();
  const openTab = useOpenTab();

  return (
    <StackScreen title="Reminders">
      <QueryContent query={remindersQuery}>
        {(reminders) => (
          <CardList
            header={<ReminderSettings />}
            sections={[
              buildCountedSection(
                "Scheduled",
                reminders.filter((reminder) => reminder.isScheduled),
              ),
              buildCountedSection(
                "Not scheduled yet",
                reminders.filter((reminder) => !reminder.isScheduled),
              ),
            ]}
            renderRow={(reminder) => <ReminderRow reminder={reminder} />}
            footer={<DeliveryNote reminderCount={reminders.length} />}
            emptyState={
              <EmptyState
                icon="notifications-outline"
                title="No reminders ahead"
                message={'Tick "Remind me" on a certificate that has an expiry date.'}
                action={{
                  label: "Go to certificates",
                  onPress: () => openTab("Records", { section: "certificates" }),
                }}
              />
            }
          />
        )}
      </QueryContent>
    </StackScreen>
  );
}

function ReminderSettings() {
  const { data: problem } = useReminderProblem();
  const defaultDaysQuery = useDefaultReminderDays();
  const setDefaultDays = useSetDefaultReminderDays();
  const { openOptions } = useSheets();

  function chooseLeadTime(value) {
    openOptions({
      title: LEAD_TIME_LABEL,
      options: LEAD_TIME_OPTIONS,
      value,
      onSelect: setDefaultDays,
    });
  }

  return (
    <>
      {problem ? <ReminderBanner problem={problem} /> : null}
      <QueryContent query={defaultDaysQuery}>
        {(dayCount) => (
          <PickerBox
            label={LEAD_TIME_LABEL}
            text={describeLeadTime(dayCount)}
            hint="For new certificates. Saved ones keep their own."
            onPress={() => chooseLeadTime(dayCount)}
          />
        )}
      </QueryContent>
    </>
  );
}

function ReminderRow({ reminder }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={reminder.isScheduled ? "notifications-outline" : "time-outline"}
      title={reminder.title}
      titleLineCount={2}
      subtitle={`${describeDelivery(reminder)}\n${reminder.vesselName ?? "Personal"}`}
      onPress={() => navigation.navigate("CertificateDetail", { certificateId: reminder.id })}
    />
  );
}

function DeliveryNote({ reminderCount }) {
  if (reminderCount === 0) return null;
  const text =
    reminderCount > PENDING_REMINDER_LIMIT ? `${TIME_ZONE_NOTE} ${LIMIT_NOTE}` : TIME_ZONE_NOTE;
  return <AppText variant="secondary">{text}</AppText>;
}
