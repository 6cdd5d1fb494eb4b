import { deleteTemporaryDirectories } from "../temporary-directory";

afterAll(deleteTemporaryDirectories);
