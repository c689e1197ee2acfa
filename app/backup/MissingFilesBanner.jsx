import Banner from "@/src/components/Banner";
import { formatCount } from "@/src/lib/text";

export default function MissingFilesBanner({ fileCount }) {
  if (fileCount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${formatCount(fileCount, "document")} will be listed without a file. You can attach files again later.`}
    />
  );
}
