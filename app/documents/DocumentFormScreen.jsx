import { useNavigation } from "@react-navigation/native";

import Button from "@/src/components/Button";
import SelectField from "@/src/components/fields/SelectField";
import TextField from "@/src/components/fields/TextField";
import FormScreen from "@/src/components/FormScreen";
import ListRow from "@/src/components/ListRow";
import QueryScreen from "@/src/components/QueryScreen";
import RowGroup from "@/src/components/RowGroup";
import { showToast } from "@/src/components/toast";
import { useDocument, useDocumentMutations } from "@/src/hooks/useDocuments";
import { useRecordForm } from "@/src/hooks/useRecordForm";
import { useActiveVessel } from "@/src/hooks/useVessels";
import { describeFile, isPhotoType } from "@/src/lib/documentFiles";
import { DOCUMENT_CATEGORIES, documentSchema } from "@/src/lib/documentSchema";
import { removeFileExtension } from "@/src/lib/fileNames";

import FileThumbnail from "./FileThumbnail";
import { usePickedFileCleanup } from "./useFilePicking";

/** Route params: `{ documentId }` to edit a document, or `{ vesselId, pickedFile }` to add one. */
export default function DocumentFormScreen({ route }) {
  const { documentId, vesselId, pickedFile } = route.params;
  if (documentId) return <SavedDocumentForm documentId={documentId} />;
  return <NewDocumentForm vesselId={vesselId} pickedFile={pickedFile} />;
}

function SavedDocumentForm({ documentId }) {
  const documentQuery = useDocument(documentId);
  const { updateDocument } = useDocumentMutations();
  return (
    <QueryScreen query={documentQuery} title="Edit document">
      {({ title, category, vessel }) => (
        <DocumentForm
          title="Edit document"
          vessel={vessel}
          defaultValues={{ title, category }}
          onSave={(values) => updateDocument(documentId, values)}
        />
      )}
    </QueryScreen>
  );
}

function NewDocumentForm({ vesselId, pickedFile }) {
  const activeVessel = useActiveVessel();
  const { createDocument } = useDocumentMutations();
  const { uri, name, mime, sizeBytes } = pickedFile;
  usePickedFileCleanup(pickedFile);

  return (
    <DocumentForm
      title="New document"
      vessel={vesselId ? activeVessel : null}
      defaultValues={{
        title: removeFileExtension(name),
        category: isPhotoType(mime) ? "photo" : null,
      }}
      onSave={(values) => createDocument(vesselId, { ...values, pickedFile })}
    >
      <RowGroup>
        <ListRow
          title={name}
          titleLineCount={2}
          subtitle={describeFile(name, sizeBytes)}
          leading={<FileThumbnail uri={uri} mime={mime} />}
        />
      </RowGroup>
    </DocumentForm>
  );
}

function DocumentForm({ title, vessel, defaultValues, onSave, children }) {
  const navigation = useNavigation();
  const { control, submitForm } = useRecordForm({
    schema: documentSchema,
    defaultValues,
    onSubmit: async (values) => {
      await onSave(values);
      showToast("Document saved.");
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={title}
      subtitle={vessel?.name ?? "Personal document"}
      footer={<Button label="Save document" onPress={submitForm} />}
    >
      {children}
      <TextField control={control} name="title" label="Title" isLast />
      <SelectField
        control={control}
        name="category"
        label="Category"
        options={DOCUMENT_CATEGORIES}
      />
    </FormScreen>
  );
}
