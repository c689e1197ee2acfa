import Stack from "./Stack";

/** Lays children out horizontally. It takes the props of Stack. */
export default function Inline({ align = "center", justify, wraps, style, ...stackProps }) {
  const rowStyle = {
    flexDirection: "row",
    alignItems: align,
    justifyContent: justify,
    flexWrap: wraps ? "wrap" : "nowrap",
  };
  return <Stack {...stackProps} style={[rowStyle, style]} />;
}
