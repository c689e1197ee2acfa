import CertificatesSection from "../certificates/CertificatesSection";
import DocumentsSection from "../documents/DocumentsSection";
import SectionedTab from "../navigation/SectionedTab";
import OrbSection from "../orb/OrbSection";

const SECTIONS = [
  {
    value: "documents",
    label: "Documents",
    Component: DocumentsSection,
    noVesselMessage: "Add a vessel to keep its manuals, photos and papers.",
  },
  { value: "certificates", label: "Certificates", Component: CertificatesSection },
  { value: "orb", label: "ORB", Component: OrbSection },
];

export default function RecordsScreen() {
  return <SectionedTab title="Records" sections={SECTIONS} />;
}
