import type { ErrorBody } from './api';
import type { Contract } from './index';
import type { OutputOf } from './route';

/** All that the API can answer, as one type. The build turns it into the schemas of the OpenAPI document. */
export interface Answers {
  routes: {
    [Feature in keyof Contract]: {
      [Name in keyof Contract[Feature]]: OutputOf<Contract[Feature][Name]> extends infer Body extends object
        ? Body
        : null;
    };
  };
  error: ErrorBody;
}
