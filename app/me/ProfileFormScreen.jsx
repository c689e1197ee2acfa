import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import QueryScreen from "@/src/components/QueryScreen";
import { showToast } from "@/src/components/toast";
import { useProfile, useUpdateProfile } from "@/src/hooks/useProfile";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { profileSchema } from "@/src/lib/profileSchema";

export default function ProfileFormScreen() {
  const profileQuery = useProfile();
  return (
    <QueryScreen query={profileQuery} title="Your profile">
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile: { name, rank, cocGrade } }) {
  const navigation = useNavigation();
  const updateProfile = useUpdateProfile();
  const { control, submitForm } = useRecordForm({
    schema: profileSchema,
    defaultValues: { name: name ?? "", rank: rank ?? "", cocGrade: cocGrade ?? "" },
    onSubmit: async (values) => {
      await updateProfile(values);
      showToast("Profile saved.");
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Your profile" footer={<Button label="Save profile" onPress={submitForm} />}>
      <TextField
        control={control}
        name="name"
        label="Full name"
        hint="As you want it on a handover and on your certificate PDF."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="rank"
        label="Rank"
        hint="For example, Second Engineer."
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="cocGrade"
        label="Certificate of competency grade"
        hint="For example, Class 2, STCW III/2."
        autoCorrect={false}
        isLast
      />
    </FormScreen>
  );
}
