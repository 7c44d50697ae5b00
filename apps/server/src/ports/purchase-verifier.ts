export interface PurchaseVerifier {}
