import CertificateDetailScreen from "../certificates/CertificateDetailScreen";
import CertificateFormScreen from "../certificates/CertificateFormScreen";
import PersonalCertificatesScreen from "../certificates/PersonalCertificatesScreen";
import ReminderSettingsScreen from "../certificates/ReminderSettingsScreen";
import DocumentDetailScreen from "../documents/DocumentDetailScreen";
import DocumentFormScreen from "../documents/DocumentFormScreen";
import PersonalDocumentsScreen from "../documents/PersonalDocumentsScreen";
import AboutScreen from "../me/AboutScreen";
import ProfileFormScreen from "../me/ProfileFormScreen";

export const RECORD_ROUTES = {
  About: AboutScreen,
  CertificateDetail: CertificateDetailScreen,
  CertificateForm: CertificateFormScreen,
  DocumentDetail: DocumentDetailScreen,
  DocumentForm: DocumentFormScreen,
  PersonalCertificates: PersonalCertificatesScreen,
  PersonalDocuments: PersonalDocumentsScreen,
  ProfileForm: ProfileFormScreen,
  ReminderSettings: ReminderSettingsScreen,
};
