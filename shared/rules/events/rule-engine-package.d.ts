// The package's `exports` hide its types, so the adapter reads them by path.
declare module "@dhis2/rule-engine";
