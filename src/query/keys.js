/** A query is identified by the service method that it calls and by that method's arguments. */
export const queryKeys = {
  forCall: (serviceName, methodName, parameters) => [serviceName, methodName, ...parameters],
  forPagedCall: (serviceName, methodName, parameters) => [
    "paged",
    serviceName,
    methodName,
    ...parameters,
  ],
};
