import { describeTanamiDrive } from "../../tests/support/describeTanamiDrive";
import { seedGraph, seedPlaceIndex } from "../../tests/support/seedCatalog";

describeTanamiDrive(seedGraph, seedPlaceIndex);
