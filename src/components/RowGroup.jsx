import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** A card of a few rows with dividers. A list that can grow uses CardList. */
export default function RowGroup({ children }) {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}
