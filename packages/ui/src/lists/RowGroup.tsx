import { Children, type ReactNode } from 'react'
import { Card, Divider } from '../base/Stacks'

/** A card with a divider between its children. For a list that can be long, use `GroupedList`. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  )
}
