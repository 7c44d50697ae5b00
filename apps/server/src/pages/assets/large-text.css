/* The width is in em, so this matches a phone whose browser has a large font size. */
@media (max-width: 18em) {
  .brand img {
    display: block;
  }

  .brand span {
    display: none;
  }

  .hero img,
  .hero.message img {
    height: 110px;
  }

  .hero.message {
    margin-top: 0;
  }

  .card,
  .banner {
    padding: 16px;
  }

  .icon-list li,
  .reassurance {
    flex-direction: column;
    align-items: start;
    gap: 4px;
  }

  .reassurance {
    padding: 16px;
  }
}
