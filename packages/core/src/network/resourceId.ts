/** An Azure Resource Manager id, with the tenant whose token the resource accepts. */
export interface ResourceReference {
  id: string
  tenantId: string
}
