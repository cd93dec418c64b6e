import { describeTripCheck } from "../../tests/support/describeTripCheck";
import { seedCatalog } from "../../tests/support/seedCatalog";

describeTripCheck(seedCatalog);
