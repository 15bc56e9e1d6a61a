import { z } from "zod";

import { count, flag, named, ref, refs } from "./wire";

const names = z.array(z.string()).default([]);

/** For settings that matter only by being there. */
const present = z
  .array(z.unknown())
  .default([])
  .transform((list) => list.length > 0);

const dashboards = {
  fields: "id,displayName,dashboardItems[id,type,x,y,visualization[id]]",
  schema: z.object({
    ...named,
    dashboardItems: z
      .array(
        z
          .object({ x: count, y: count, visualization: ref.optional() })
          .nullable(),
      )
      .default([])
      .transform((items) => items.filter((item) => item !== null)),
  }),
};

const visualizations = {
  fields:
    "id,displayName,type,columnDimensions,rowDimensions,filterDimensions,aggregationType,cumulativeValues,percentStackedValues,categoryDimensions,categoryOptionGroupSetDimensions,organisationUnitGroupSetDimensions,dataElementGroupSetDimensions,dataDimensionItems[dataDimensionItemType,reportingRate[id,dimensionItem],dataElement[id],indicator[id],dataElementOperand[dataElement[id],categoryOptionCombo[id]]],rawPeriods,relativePeriods,periods,organisationUnits[id],organisationUnitLevels,itemOrganisationUnitGroups[id],userOrganisationUnit,userOrganisationUnitChildren,userOrganisationUnitGrandChildren",
  schema: z.object({
    ...named,
    type: z.string().default("PIVOT_TABLE"),
    columnDimensions: names,
    rowDimensions: names,
    filterDimensions: names,
    aggregationType: z.string().default("DEFAULT"),
    cumulativeValues: flag,
    percentStackedValues: flag,
    categoryDimensions: present,
    categoryOptionGroupSetDimensions: present,
    organisationUnitGroupSetDimensions: present,
    dataElementGroupSetDimensions: present,
    dataDimensionItems: z
      .array(
        z.object({
          dataDimensionItemType: z.string().default(""),
          reportingRate: z
            .object({
              id: z.string().optional(),
              dimensionItem: z.string().optional(),
            })
            .optional(),
          dataElement: ref.optional(),
          indicator: ref.optional(),
          dataElementOperand: z
            .object({
              dataElement: ref.optional(),
              categoryOptionCombo: ref.optional(),
            })
            .optional(),
        }),
      )
      .default([]),
    rawPeriods: names,
    relativePeriods: z.record(z.string(), z.unknown()).default({}),
    periods: refs,
    organisationUnits: refs,
    organisationUnitLevels: z.array(z.number()).default([]),
    itemOrganisationUnitGroups: present,
    userOrganisationUnit: flag,
    userOrganisationUnitChildren: flag,
    userOrganisationUnitGrandChildren: flag,
  }),
};

const indicators = {
  fields:
    "id,displayName,numerator,denominator,annualized,decimals,indicatorType[factor]",
  schema: z.object({
    ...named,
    numerator: z.string().default(""),
    denominator: z.string().default(""),
    annualized: flag,
    decimals: z.number().optional(),
    indicatorType: z.object({ factor: z.number().optional() }).optional(),
  }),
};

export const CHART_KINDS = { dashboards, visualizations, indicators };

export type Dashboard = z.output<typeof dashboards.schema>;
export type Visualization = z.output<typeof visualizations.schema>;
export type Indicator = z.output<typeof indicators.schema>;
