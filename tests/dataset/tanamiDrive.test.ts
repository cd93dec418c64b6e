import { readCatalog } from "../../catalog/dataset/readCatalog";
import { DATASET_DIRECTORY } from "../support/dataset";
import { describeTanamiDrive } from "../support/describeTanamiDrive";

const { graph, placeIndex } = readCatalog(DATASET_DIRECTORY);

describeTanamiDrive(graph, placeIndex);
